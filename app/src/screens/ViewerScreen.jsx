import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Viewer from "@/components/features/media/viewer/Viewer";
import { ThemeProvider } from "@/context/theme";
import { useEntrance } from "@/hooks/media/useEntrance";
import { strings } from "@/locales";

/** A route, so that Back closes it; and a modal, so that it covers both panes of a wide window. */
const ViewerScreen = ({ navigation, route }) => {
  const { groupId, channelId, mediaId } = route.params;
  const { openness, leave } = useEntrance(
    () => navigation.isFocused() && navigation.goBack(),
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={useIsFocused()}
      aria-label={strings.media.viewer.title}
      onRequestClose={leave}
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
            openness={openness}
            onClose={leave}
          />
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
};

export default ViewerScreen;
