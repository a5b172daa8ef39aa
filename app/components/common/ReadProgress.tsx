import type { ReactNode } from "react";
import { failureCodeOf } from "@/api/client";
import { useOffline } from "@/hooks/use-offline";
import type { ServerRead } from "@/hooks/use-server-read";
import { useTranslator } from "@/hooks/use-translator";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Box } from "./Elements";
import { FailureNote } from "./FailureNote";
import { Spinner } from "./Spinner";

interface ReadProgressProps {
  read: Omit<ServerRead<unknown>, "isReading">;
  /** Says what it is that needs a connection. */
  offlineText?: string;
}

/** Being offline is no error, and the read is made again as soon as the server is back. */
export function ReadProgress({ read, offlineText }: ReadProgressProps): ReactNode {
  const t = useTranslator();
  const offline = useOffline();
  const isMissing = read.value === undefined;
  if (offline && (isMissing || failureCodeOf(read.failure) === "unreachable")) {
    return (
      <Box testID="needs-connection" role="status" className="flex-row items-center gap-2 py-1">
        <AppIcon name="cloud-offline-outline" />
        <AppText size="label" ink="quiet" className="flex-1">
          {isMissing ? (offlineText ?? t("needsConnection")) : t("mayBeOutOfDate")}
        </AppText>
      </Box>
    );
  }
  if (read.failure) return <FailureNote failure={read.failure} onRetry={read.reload} />;
  return isMissing && <Spinner />;
}
