import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import AppLock from "@/components/features/phone/AppLock";
import Backdrop from "@/components/layout/Backdrop";
import Toasts from "@/components/layout/Toasts";
import { preloadAll } from "@/components/ui/onDemand";
import Pending from "@/components/ui/Pending";
import { MediaSourceContext } from "@/context/mediaSource";
import { ThemeProvider, useTheme } from "@/context/theme";
import { WindowSizeProvider } from "@/context/windowSize";
import { useSession } from "@/hooks/accounts/useSession";
import Navigator from "@/navigation/Navigator";
import { restoreSession } from "@/services/accounts/session";
import { mediaSource } from "@/services/media/source";
import { queryClient } from "@/services/queryClient";
import "@/services/device/sharedCode";
import "@/services/sync";

const PRELOAD_DELAY = 500;

const Shell = () => {
  const status = useSession((session) => session.status);
  const isOnDark = useTheme().name === "dark" || status !== "signedIn";

  useEffect(() => void restoreSession(), []);

  useEffect(() => {
    if (status !== "signedIn") return;
    const timer = setTimeout(preloadAll, PRELOAD_DELAY);
    return () => clearTimeout(timer);
  }, [status]);

  return (
    <Toasts>
      <StatusBar style={isOnDark ? "light" : "dark"} />
      {status === "starting" ? (
        <Backdrop>
          <Pending query={{}} />
        </Backdrop>
      ) : (
        <AppLock>
          <Navigator />
        </AppLock>
      )}
    </Toasts>
  );
};

const App = () => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <WindowSizeProvider>
              <MediaSourceContext value={mediaSource}>
                <Shell />
              </MediaSourceContext>
            </WindowSizeProvider>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
