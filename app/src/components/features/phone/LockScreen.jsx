import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState, Keyboard } from "react-native";
import WelcomeCard from "@/components/layout/WelcomeCard";
import ActionButton from "@/components/ui/ActionButton";
import Label from "@/components/ui/Label";
import Notice from "@/components/ui/Notice";
import { strings } from "@/locales";
import { unlock } from "@/services/phone/lock";

const words = strings.phone;

/** Asks by itself once, as soon as the app is in front, where alone the system will show its prompt. */
const LockScreen = () => {
  const [isInFront, setIsInFront] = useState(
    AppState.currentState === "active",
  );
  const {
    mutate,
    isIdle,
    isPending,
    data: isOpen,
  } = useMutation({
    mutationFn: unlock,
    meta: { isQuiet: true },
  });

  useEffect(() => {
    if (isInFront) {
      Keyboard.dismiss();
      return mutate();
    }
    const subscription = AppState.addEventListener("change", (state) =>
      setIsInFront(state === "active"),
    );
    return () => subscription.remove();
  }, [isInFront, mutate]);

  return (
    <WelcomeCard>
      <Notice
        icon="lock-closed-outline"
        title={words.lockedTitle}
        help={words.lockedHelp}
      >
        {!isIdle && !isPending && !isOpen && (
          <Label role="alert" tone="error" isCentered>
            {words.notUnlocked}
          </Label>
        )}
        <ActionButton
          icon="finger-print-outline"
          title={words.unlock}
          isBusy={isPending}
          onPress={() => mutate()}
        />
      </Notice>
    </WelcomeCard>
  );
};

export default LockScreen;
