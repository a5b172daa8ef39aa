import "./background";
import "./theme/global.css";
import { registerRootComponent } from "expo";
import { LoungeApp } from "./App";
import { holdSplash } from "./services/app-window";

holdSplash();
registerRootComponent(LoungeApp);
