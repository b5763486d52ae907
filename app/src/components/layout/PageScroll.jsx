import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { space } from "@/theme/tokens";
import { usePageColumn } from "./usePageColumn";

/** A page's content as one column, which scrolls beneath the header and clear of the keyboard. */
const PageScroll = ({ children }) => {
  const page = usePageColumn();

  return (
    <KeyboardAwareScrollView
      bottomOffset={space.huge}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={page.content}
    >
      <View style={page.column}>{children}</View>
    </KeyboardAwareScrollView>
  );
};

export default PageScroll;
