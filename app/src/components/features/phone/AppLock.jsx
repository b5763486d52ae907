import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { isVeiled, lockStore } from "@/store/lock";
import LockScreen from "./LockScreen";
import TopLayer from "./TopLayer";

/** Hides the app while it is locked, and from the task switcher. What lies beneath stays mounted, so nothing typed is lost. */
const AppLock = ({ children }) => {
  const isLocked = useStore(lockStore, (lock) => lock.isLocked);
  const isHidden = useStore(lockStore, isVeiled);

  return (
    <>
      <View
        // Otherwise hiding it would move every native screen to a new parent.
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.app, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <TopLayer>
          <LockScreen />
        </TopLayer>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
});

export default AppLock;
