import { useState } from "react";
import FormDialog from "@/components/layout/FormDialog";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import { useGroupList } from "@/hooks/groups/useDetails";
import { useCreateInvite, useRevokeInvite } from "@/hooks/groups/useInvite";
import { strings } from "@/locales";
import { formatDate } from "@/locales/dates";
import InviteLink from "./InviteLink";

const FIRST_SHOWN = 3;
const words = strings.groups.invites;

const InviteDialog = ({ invite, onClose }) => {
  const revoke = useRevokeInvite(invite.code, onClose);

  return (
    <FormDialog
      title={words.one(invite.code)}
      action={words.revoke}
      kind="danger"
      mutation={revoke}
      onSubmit={revoke.mutate}
      onClose={onClose}
    >
      <InviteLink invite={invite} />
    </FormDialog>
  );
};

/** The invites that still work, each to copy, share or revoke. */
const InvitesSection = ({ groupId }) => {
  const { data: invites = [], error } = useGroupList(groupId, "invites");
  const [opened, setOpened] = useState(null);
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  const create = useCreateInvite(groupId, setOpened);

  return (
    <Section title={words.title} note={error?.message}>
      <Row
        icon="person-add-outline"
        title={words.create}
        detail={words.createHelp}
        disabled={create.isPending}
        onPress={() => create.mutate()}
      />
      {invites.slice(0, shownCount).map((invite) => (
        <Row
          key={invite.code}
          icon="link-outline"
          title={invite.code}
          detail={words.detail(
            invite.creatorName,
            formatDate(invite.expiresAt),
          )}
          onPress={() => setOpened(invite)}
        />
      ))}
      {invites.length > shownCount && (
        <Row
          icon="chevron-down"
          title={words.all(invites.length)}
          onPress={() => setShownCount(Infinity)}
        />
      )}
      {opened && (
        <InviteDialog invite={opened} onClose={() => setOpened(null)} />
      )}
    </Section>
  );
};

export default InvitesSection;
