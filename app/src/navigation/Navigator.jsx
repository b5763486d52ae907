import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import HomePane from "@/components/features/home/HomePane";
import CrashGuard from "@/components/layout/CrashGuard";
import Panes from "@/components/layout/Panes";
import { HeaderRowsContext } from "@/context/page";
import { useTheme } from "@/context/theme";
import { useIsWide } from "@/context/windowSize";
import { useIsSignedIn } from "@/hooks/accounts/useSession";
import SignInScreen from "@/screens/SignInScreen";
import { navigationRef } from "@/services/navigationRef";
import FocusKeeper from "./FocusKeeper";
import HeaderRows from "./HeaderRows";
import { linking } from "./linking";
import { ROUTES } from "./routes";
import TabTitle from "./TabTitle";

const Stack = createStackNavigator();
const HEADER_ROWS = <HeaderRows />;
const DOCUMENT_TITLE = { enabled: false };

/** Sign-in stands in for a screen rather than replacing it, so a link still leads there afterwards. */
const Gate = ({ route, children }) =>
  useIsSignedIn() || ROUTES[route.name].isPublic ? (
    <CrashGuard>{children}</CrashGuard>
  ) : (
    <SignInScreen />
  );

const screenLayout = (props) => (
  <FocusKeeper>
    <Gate {...props} />
  </FocusKeeper>
);

const Navigator = () => {
  const { name, colors } = useTheme();
  const isSignedIn = useIsSignedIn();
  const isWide = useIsWide();
  // Without `flex`, lists on the web draw every row and ignore their starting position.
  const cardStyle = { flex: 1, backgroundColor: colors.backdrop[0] };

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      theme={name === "dark" ? DarkTheme : DefaultTheme}
    >
      {isSignedIn && <TabTitle />}
      <HeaderRowsContext value={HEADER_ROWS}>
        <Panes side={isWide && isSignedIn && <HomePane />}>
          <Stack.Navigator
            initialRouteName="Home"
            screenLayout={screenLayout}
            screenOptions={{ headerShown: false, cardStyle }}
          >
            {Object.entries(ROUTES).map(
              ([routeName, { component, options }]) => (
                <Stack.Screen
                  key={routeName}
                  name={routeName}
                  component={component}
                  options={options}
                />
              ),
            )}
          </Stack.Navigator>
        </Panes>
      </HeaderRowsContext>
    </NavigationContainer>
  );
};

export default Navigator;
