import { account } from "./account";
import { backups } from "./backups";
import { data } from "./data";
import { first } from "./first";
import { form } from "./form";
import { guests } from "./guests";
import { problems } from "./problems";
import { settings } from "./settings";
import { tables } from "./tables";
import { team } from "./team";

export const de = {
  ...first,
  ...account,
  ...backups,
  ...data,
  ...form,
  ...guests,
  ...problems,
  ...settings,
  ...tables,
  ...team,
};
