import { useNavigation } from "@react-navigation/native";
import { useContext, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import RoundButton from "@/components/ui/RoundButton";
import { HeaderInsetContext, HeaderRowsContext } from "@/context/page";
import { strings } from "@/locales";
import { size, space } from "@/theme/tokens";
import Backdrop from "./Backdrop";
import FloatingHeader from "./FloatingHeader";

/**
 * A screen under a floating header. Back leads to `up`, a route's `[name, params]`, so that it makes
 * sense after a link too; without one, to the screen before. `left` replaces the back button.
 */
const Page = ({ place, up, left, children, ...header }) => {
  const navigation = useNavigation();
  const rows = useContext(HeaderRowsContext);
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(
    insets.top + size.header + 2 * space.small,
  );

  const goUp = () => (up ? navigation.popTo(...up) : navigation.goBack());
  // A covered screen on the web measures 0, which would make its content jump on return.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setHeaderHeight(layout.height);

  return (
    <Backdrop place={place}>
      <FloatingHeader
        left={
          left ?? (
            <RoundButton
              icon="chevron-back"
              label={strings.common.back}
              onPress={goUp}
            />
          )
        }
        rows={rows}
        onLayout={measure}
        {...header}
      />
      <HeaderInsetContext value={headerHeight}>{children}</HeaderInsetContext>
    </Backdrop>
  );
};

export default Page;
