import * as code from "./socket";

export const loadSocketCode = (): Promise<typeof code> => Promise.resolve(code);
