/**
 * Every screen, by name: its link, its component, and `isPublic` if it needs no sign-in. A link must not
 * begin like a REST route. A screen whose params hold a `groupId` counts as being in that group.
 */
import MissingPage from "@/components/layout/MissingPage";
import home from "./home";
import media from "./media";
import messages from "./messages";
import notifications from "./notifications";
import places from "./places";
import voice from "./voice";

export const ROUTES = {
  ...home,
  ...places,
  ...messages,
  ...media,
  ...voice,
  ...notifications,
  Missing: { path: "*", component: MissingPage },
};
