import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import Viewer from "@/components/features/media/viewer/Viewer";
import { ThemeProvider } from "@/context/theme";
import { strings } from "@/locales";

/** A route, so that Back closes it; and a modal, so that it covers both panes of a wide window. */
const ViewerScreen = ({ navigation, route }) => {
  const { groupId, channelId, mediaId } = route.params;
  const close = () => navigation.isFocused() && navigation.goBack();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={useIsFocused()}
      animationType={useReducedMotion() ? "none" : "fade"}
      aria-label={strings.media.viewer.title}
      onRequestClose={close}
    >
      <GestureHandlerRootView>
        <ThemeProvider name="dark">
          <StatusBar style="light" />
          <Viewer
            channelId={channelId}
            firstId={mediaId}
            onTurn={(id) => navigation.setParams({ mediaId: id })}
            onShowInChat={(messageId) =>
              navigation.popTo("Chat", { groupId, channelId, messageId })
            }
            onClose={close}
          />
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
};

export default ViewerScreen;
