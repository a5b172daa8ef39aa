import { syncInBackground } from "./actions/session";
import { runInBackground } from "./services/background-task";

runInBackground(syncInBackground);
