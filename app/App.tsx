import { useEffect, useLayoutEffect, useState, type ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppFrame } from "@/components/shell/AppFrame";
import { CrashGuard } from "@/components/shell/CrashGuard";
import { AppNavigator } from "@/navigation/app-navigator";
import { finishLaunch } from "@/services/app-window";
import { loadTypefaces } from "@/services/fonts";
import { restorePreferences } from "@/actions/preferences";
import { reportFault } from "@/utils/faults";
import { resumeSession, watchSignIns } from "@/actions/session";

export function LoungeApp(): ReactNode {
  const [isRestored, setRestored] = useState(false);

  useLayoutEffect(() => {
    const steps = [loadTypefaces(), restorePreferences().then(resumeSession)];
    void Promise.all(steps.map((step) => step.catch(reportFault))).then(() => setRestored(true));
    return watchSignIns();
  }, []);

  useEffect(() => {
    if (isRestored) finishLaunch();
  }, [isRestored]);

  // Nothing is drawn before the stored language and theme are known.
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {isRestored && (
        <AppFrame>
          <CrashGuard>
            <AppNavigator />
          </CrashGuard>
        </AppFrame>
      )}
    </SafeAreaProvider>
  );
}
