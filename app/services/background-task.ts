import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { reportFault } from "@/utils/faults";

const NAME = "sync";
/** The shortest that either system takes. It decides by itself when the task runs. */
const INTERVAL_MINUTES = 15;

/** Must be called as the bundle loads: the system may start the app for this alone, with no screen. */
export function runInBackground(task: () => Promise<void>): void {
  defineTask(NAME, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      (thrown: unknown) => {
        reportFault(thrown);
        return BackgroundTaskResult.Failed;
      }
    )
  );
  registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES }).catch(reportFault);
}
