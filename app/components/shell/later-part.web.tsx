import type { ComponentType, ReactNode } from "react";
import { Box } from "@/components/common/Elements";
import { Spinner } from "@/components/common/Spinner";
import { useLaterCode } from "@/stores/later-code";
import { CrashMessage } from "./CrashGuard";

function Awaited(): ReactNode {
  const hasFailed = useLaterCode((code) => code.hasFailed);
  // A new release may have replaced the file, and only a reload learns its new name.
  if (hasFailed) return <CrashMessage onRetry={() => location.reload()} />;
  return (
    <Box className="flex-1 justify-center">
      <Spinner />
    </Box>
  );
}

// React.lazy would suspend even for a file that is already here, and never retries a failed load.
export function laterPart(name: string, { isUnasked = false } = {}): ComponentType {
  return function Later(props): ReactNode {
    const Part = useLaterCode(({ components }) => components?.[name]) as ComponentType | undefined;
    return Part ? <Part {...props} /> : !isUnasked && <Awaited />;
  };
}
