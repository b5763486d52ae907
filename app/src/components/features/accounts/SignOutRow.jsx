import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useStore } from "zustand";
import ConfirmDialog from "@/components/layout/ConfirmDialog";
import Row from "@/components/ui/Row";
import { strings } from "@/locales";
import { signOut } from "@/services/accounts/session";
import { outboxStore } from "@/store/outbox";

const SignOutRow = () => {
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const hasUnsent = useStore(outboxStore, ({ entries }) => entries.length > 0);
  const leave = useMutation({
    mutationFn: signOut,
    onSuccess: () => navigation.popToTop(),
    meta: { isQuiet: true },
  });

  return (
    <>
      <Row
        icon="log-out-outline"
        title={strings.accounts.signOut}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={strings.accounts.signOutTitle}
          help={
            hasUnsent
              ? strings.accounts.signOutUnsent
              : strings.accounts.signOutHelp
          }
          action={strings.accounts.signOut}
          error={leave.error}
          isBusy={leave.isPending}
          onConfirm={leave.mutate}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default SignOutRow;
