import { createNavigationContainerRef } from "@react-navigation/native";

/** For what follows or moves the screen from outside it: presence, notifications and shares. */
export const navigationRef = createNavigationContainerRef();
