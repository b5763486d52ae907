import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

/** The item at `index` on its `page`, between its neighbours. `position` slides them, counted in pages. */
const Strip = ({ items, index, page, position, pageWidth, children }) => {
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * pageWidth }],
  }));

  const renderPage = (step) => {
    const item = items[index + step];
    if (!item) return null;

    return (
      <View
        key={item.id}
        aria-hidden={step !== 0}
        style={[styles.page, { left: (page + step) * pageWidth }]}
      >
        {children(item, step === 0)}
      </View>
    );
  };

  return (
    <Animated.View style={[styles.strip, sliding]}>
      {[-1, 0, 1].map(renderPage)}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  strip: { flex: 1 },
  page: {
    position: "absolute",
    width: "100%",
    height: "100%",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
});

export default Strip;
