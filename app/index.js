import "./src/services/device/randomValues";
import { registerRootComponent } from "expo";
import App from "./src/App";

registerRootComponent(App);
