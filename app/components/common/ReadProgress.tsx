import type { ReactNode } from "react";
import type { ServerRead } from "@/hooks/use-server-read";
import { FailureNote } from "./FailureNote";
import { Spinner } from "./Spinner";

export function ReadProgress({ read }: { read: ServerRead<unknown> }): ReactNode {
  if (read.failure) return <FailureNote failure={read.failure} onRetry={read.reload} />;
  return read.value === undefined && <Spinner />;
}
