// Parts of the Dashboard that its first rows don't wait for. The web loads them with the other screens.
export { Floor } from "@/components/floor/Floor";
export { WaitSheet } from "@/components/floor/WaitSheet";
export { Rehearsal } from "@/components/dashboard/Rehearsal";
export { SetupChecklist } from "@/components/setup/SetupChecklist";
export { Timeline } from "@/components/timeline/Timeline";
export { WalkInDetails } from "@/components/walk-in/WalkInDetails";
