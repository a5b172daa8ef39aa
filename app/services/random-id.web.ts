import { v4 } from "uuid";
import { timeOrdered } from "@domain/ids";

export const randomId = (): string => timeOrdered(v4(), Date.now());
