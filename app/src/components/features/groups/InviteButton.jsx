import { useState } from "react";
import ActionButton from "@/components/ui/ActionButton";
import { strings } from "@/locales";
import InviteDialog from "./InviteDialog";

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
        <InviteDialog groupId={groupId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

export default InviteButton;
