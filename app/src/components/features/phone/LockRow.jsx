import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState, StyleSheet } from "react-native";
import { useStore } from "zustand";
import Label from "@/components/ui/Label";
import ToggleRow from "@/components/ui/ToggleRow";
import { strings } from "@/locales";
import { findLockObstacle } from "@/services/phone/biometrics";
import { setLockEnabled } from "@/services/phone/lock";
import { lockStore } from "@/store/lock";
import { space } from "@/theme/tokens";

/** The biometric lock's switch, which says why when it cannot be turned on. */
const LockRow = () => {
  const isEnabled = useStore(lockStore, (lock) => lock.isEnabled);
  const change = useMutation({ mutationFn: setLockEnabled });
  const { data: obstacle, refetch } = useQuery({
    queryKey: ["lockObstacle"],
    queryFn: findLockObstacle,
  });

  // Someone who goes to enrol a finger comes back to this screen.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => refetch());
    return () => subscription?.remove();
  }, [refetch]);

  return (
    <>
      <ToggleRow
        icon="finger-print-outline"
        title={strings.phone.lock}
        detail={strings.phone.lockHelp}
        value={isEnabled}
        disabled={change.isPending || (!isEnabled && obstacle !== null)}
        onChange={change.mutate}
      />
      {!isEnabled && Boolean(obstacle) && (
        <Label size="small" tone="muted" style={styles.reason}>
          {obstacle}
        </Label>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  reason: { paddingHorizontal: space.medium, paddingBottom: space.medium },
});

export default LockRow;
