import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import Dialog from "@/components/layout/Dialog";
import ActionButton from "@/components/ui/ActionButton";
import Field from "@/components/ui/Field";
import Pending from "@/components/ui/Pending";
import { useNewInvite } from "@/hooks/groups/useInvite";
import { strings } from "@/locales";

const InviteDialog = ({ groupId, onClose }) => {
  const invite = useNewInvite(groupId);
  const [isCopied, setIsCopied] = useState(false);
  const copy = async () => setIsCopied(await setStringAsync(invite.data.url));

  return (
    <Dialog title={strings.groups.invite} onClose={onClose}>
      {invite.data ? (
        <>
          <Field
            label={strings.groups.inviteHelp}
            value={invite.data.url}
            readOnly
            selectTextOnFocus
          />
          <ActionButton
            icon={isCopied ? "checkmark" : "copy-outline"}
            title={isCopied ? strings.groups.copied : strings.groups.copyLink}
            onPress={copy}
          />
        </>
      ) : (
        <Pending query={invite} />
      )}
    </Dialog>
  );
};

export default InviteDialog;
