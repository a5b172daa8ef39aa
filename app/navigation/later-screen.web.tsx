import { useEffect, type ComponentType, type ReactNode } from "react";
import { create } from "zustand";
import { Box } from "@/components/common/Elements";
import { Spinner } from "@/components/common/Spinner";
import { CrashMessage } from "@/components/shell/CrashGuard";
import type { LaterScreenName } from "./later-screen";

const useLoaded = create<{ screens?: Record<LaterScreenName, unknown>; hasFailed?: boolean }>(
  () => ({})
);

function loadScreens(): void {
  import("./other-screens").then(
    (screens) => useLoaded.setState({ screens }),
    () => useLoaded.setState({ hasFailed: true })
  );
}

function AwaitedScreen(): ReactNode {
  const hasFailed = useLoaded((loaded) => loaded.hasFailed);
  useEffect(loadScreens, []);
  // A new release may have replaced the file, and only a reload learns its new name.
  if (hasFailed) return <CrashMessage onRetry={() => location.reload()} />;
  return (
    <Box className="flex-1 justify-center">
      <Spinner />
    </Box>
  );
}

// React.lazy would suspend even for a file that is already here, and never retries a failed load.
export function laterScreen(name: LaterScreenName): ComponentType {
  return function LaterScreen(props): ReactNode {
    const Screen = useLoaded(({ screens }) => screens?.[name]) as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : <AwaitedScreen />;
  };
}
