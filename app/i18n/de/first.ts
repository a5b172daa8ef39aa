import { common } from "./common";
import { dashboard } from "./dashboard";
import { failures } from "./failures";
import { list } from "./list";
import { notifications } from "./notifications";
import { occupancy } from "./occupancy";

export const first = {
  ...common,
  ...dashboard,
  ...failures,
  ...list,
  ...notifications,
  ...occupancy,
};
