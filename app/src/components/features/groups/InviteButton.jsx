import { useState } from "react";
import Dialog from "@/components/layout/Dialog";
import ActionButton from "@/components/ui/ActionButton";
import Pending from "@/components/ui/Pending";
import { useFreshInvite } from "@/hooks/groups/useInvite";
import { strings } from "@/locales";
import InviteLink from "./InviteLink";

const FreshInviteDialog = ({ groupId, onClose }) => {
  const invite = useFreshInvite(groupId);

  return (
    <Dialog title={strings.groups.invite} onClose={onClose}>
      {invite.data ? (
        <InviteLink invite={invite.data} />
      ) : (
        <Pending query={invite} />
      )}
    </Dialog>
  );
};

const InviteButton = ({ groupId }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ActionButton
        kind="secondary"
        icon="person-add-outline"
        title={strings.groups.invite}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FreshInviteDialog groupId={groupId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

export default InviteButton;
