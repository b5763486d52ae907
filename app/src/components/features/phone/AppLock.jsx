import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { lockStore } from "@/store/lock";
import LockScreen from "./LockScreen";
import TopLayer from "./TopLayer";

/** Covers the app while it is locked. What lies beneath stays mounted, so nothing typed is lost. */
const AppLock = ({ children }) => {
  const isLocked = useStore(lockStore, (lock) => lock.isLocked);

  return (
    <>
      <View
        aria-hidden={isLocked}
        style={[styles.app, isLocked && styles.hidden]}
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
