import { account } from "./account";
import { backups } from "./backups";
import { common } from "./common";
import { data } from "./data";
import { failures } from "./failures";
import { form } from "./form";
import { guests } from "./guests";
import { list } from "./list";
import { notifications } from "./notifications";
import { occupancy } from "./occupancy";
import { problems } from "./problems";
import { settings } from "./settings";
import { tables } from "./tables";
import { team } from "./team";

export const tr = {
  ...account,
  ...backups,
  ...common,
  ...data,
  ...failures,
  ...form,
  ...guests,
  ...list,
  ...notifications,
  ...occupancy,
  ...problems,
  ...settings,
  ...tables,
  ...team,
};
