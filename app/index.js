import "./src/services/device/randomValues";
// The system also starts this file with no screen, for a reply, a fetch or the widget.
import "./src/services/sync";
import "./src/components/features/phone/homeWidget";
import { registerRootComponent } from "expo";
import App from "./src/App";

registerRootComponent(App);
