import ArchivedScreen from "@/screens/ArchivedScreen";
import HomeScreen from "@/screens/HomeScreen";

export default {
  Home: { path: "", component: HomeScreen },
  Archived: { path: "archived", component: ArchivedScreen },
};
