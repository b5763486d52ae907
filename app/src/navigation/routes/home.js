import HomeScreen from "@/screens/HomeScreen";

export default {
  Home: { path: "", component: HomeScreen },
};
