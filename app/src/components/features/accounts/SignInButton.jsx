import { useEffect, useState } from "react";
import ActionButton from "@/components/ui/ActionButton";
import { useSession } from "@/hooks/accounts/useSession";
import { strings } from "@/locales";
import { canChangeServer } from "@/services/accounts/serverAddress";
import { signIn } from "@/services/accounts/session";
import { showToast } from "@/services/toast";
import { sessionStore } from "@/store/session";
import ServerDialog from "./ServerDialog";

/** The one provider button, and on phones the small link to another server. */
const SignInButton = ({ title = strings.accounts.signIn }) => {
  const { status, serverUrl, problem } = useSession();
  const [isChoosingServer, setIsChoosingServer] = useState(false);
  const chooseServer = () => setIsChoosingServer(true);

  useEffect(() => {
    if (!problem || !sessionStore.getState().problem) return;
    sessionStore.setState({ problem: null });
    showToast(problem, { label: strings.common.retry, onPress: signIn });
  }, [problem]);

  return (
    <>
      {serverUrl ? (
        <ActionButton
          title={title}
          isBusy={status === "signingIn"}
          onPress={signIn}
        />
      ) : (
        <ActionButton
          title={strings.accounts.chooseServer}
          onPress={chooseServer}
        />
      )}
      {canChangeServer && serverUrl && (
        <ActionButton
          kind="quiet"
          title={strings.accounts.changeServer}
          onPress={chooseServer}
        />
      )}
      {isChoosingServer && (
        <ServerDialog onClose={() => setIsChoosingServer(false)} />
      )}
    </>
  );
};

export default SignInButton;
