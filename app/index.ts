import "./background";
import "./theme/global.css";
import { registerRootComponent } from "expo";
import { LoungeApp } from "./App";
import { beginLaunch } from "./services/app-window";

beginLaunch();
registerRootComponent(LoungeApp);
