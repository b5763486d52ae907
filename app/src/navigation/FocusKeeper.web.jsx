import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { hasMouse } from "@/services/device/pointer";

/** Brings the keyboard's focus into a screen that opens, and back to where it was in one that is returned to. */
const FocusKeeper = ({ children }) => {
  const screen = useRef(null);
  const start = useRef(null);
  const lastFocused = useRef(null);

  useFocusEffect(
    useCallback(() => {
      // On a page that has only just loaded, Tab starts from the top.
      if (!navigator.userActivation?.hasBeenActive) return;
      if (screen.current.contains(document.activeElement)) return;
      // On a touch screen, focus on a field would raise the keyboard.
      const canReturn = hasMouse && lastFocused.current?.isConnected;
      (canReturn ? lastFocused : start).current.focus({ preventScroll: true });
    }, []),
  );

  // React also reports the focus in a screen's dialogs, which lie outside it.
  const remember = ({ target }) => {
    if (screen.current?.contains(target)) lastFocused.current = target;
  };

  return (
    <View ref={screen} onFocus={remember} style={styles.screen}>
      {/* Not the screen itself: a press is cancelled when anything around it loses the focus. */}
      <View ref={start} tabIndex={-1} style={styles.start} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  start: { outlineStyle: "none", boxShadow: "none" },
});

export default FocusKeeper;
