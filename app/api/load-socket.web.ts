import { afterHeadStart } from "@/services/head-start.web";
import { asExpected } from "@/utils/faults";
import type * as code from "./socket";

/** Socket.IO is a file of its own, which the first rows don't wait for. */
export const loadSocketCode = (): Promise<typeof code> =>
  afterHeadStart.then(() => import("./socket").catch(asExpected));
