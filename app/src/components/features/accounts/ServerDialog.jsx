import { useState } from "react";
import Dialog from "@/components/layout/Dialog";
import ActionButton from "@/components/ui/ActionButton";
import Field from "@/components/ui/Field";
import { useSession } from "@/hooks/accounts/useSession";
import { useSwitchServer } from "@/hooks/accounts/useSwitchServer";
import { strings } from "@/locales";

const ServerDialog = ({ onClose }) => {
  const [address, setAddress] = useState(
    useSession(({ serverUrl }) => serverUrl) ?? "",
  );
  const change = useSwitchServer();
  const submit = () => change.mutate(address, { onSuccess: onClose });

  return (
    <Dialog title={strings.accounts.chooseServer} onClose={onClose}>
      <Field
        label={strings.accounts.serverAddress}
        placeholder={strings.accounts.serverExample}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={address}
        error={change.error?.message}
        onChangeText={setAddress}
        onSubmitEditing={submit}
      />
      <ActionButton
        title={strings.common.save}
        isBusy={change.isPending}
        onPress={submit}
      />
    </Dialog>
  );
};

export default ServerDialog;
