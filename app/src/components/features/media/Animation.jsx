import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useIsInView } from "@/hooks/media/useIsInView";
import { useIsOnScreen } from "@/hooks/useIsOnScreen";
import Picture from "./Picture";

/** A GIF, which moves only while someone can see it. */
const Animation = ({ item, slot }) => {
  const frame = useRef(null);
  const isInView = useIsInView(frame);
  const isOnScreen = useIsOnScreen();

  return (
    <View ref={frame} collapsable={false} style={StyleSheet.absoluteFill}>
      <Picture item={item} slot={slot} isFull={isInView && isOnScreen} />
    </View>
  );
};

export default Animation;
