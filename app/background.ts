import { syncInBackground } from "./actions/session";
import { runInBackground } from "./services/background-task";
import { settleDeviceDuties } from "./sync/notifications/duties";

runInBackground(() => syncInBackground(settleDeviceDuties));
