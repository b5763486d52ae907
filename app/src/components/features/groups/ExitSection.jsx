import { useNavigation } from "@react-navigation/native";
import { can } from "#protocol/permissions";
import ReportDialog from "@/components/features/support/ReportDialog";
import DialogRow from "@/components/ui/DialogRow";
import LinkRow from "@/components/ui/LinkRow";
import Section from "@/components/ui/Section";
import { useMyId } from "@/hooks/accounts/useSession";
import { strings } from "@/locales";
import { api } from "@/services/api";
import ConfirmChange from "./ConfirmChange";

const words = strings.groups.info;
const LEAVE = { icon: "exit-outline", title: words.leave, isDanger: true };

/** Reporting a group, and the ways out of it. An owner leaves by choosing an heir. */
const ExitSection = ({ card }) => {
  const navigation = useNavigation();
  const myId = useMyId();
  const groupId = card.id;
  const isOwner = can("group.handOver", card);
  const deleteAndGoHome = (path) => () =>
    api.delete(path).then(() => navigation.popTo("Home"));

  return (
    <Section>
      <DialogRow icon="flag-outline" title={words.report}>
        {(close) => (
          <ReportDialog kind="group" targetId={groupId} onClose={close} />
        )}
      </DialogRow>
      {isOwner && card.memberCount > 1 && (
        <>
          <LinkRow
            icon="key-outline"
            title={strings.groups.steps.handOver.row}
            to={["Heir", { groupId, step: "stay" }]}
          />
          <LinkRow {...LEAVE} to={["Heir", { groupId, step: "leave" }]} />
        </>
      )}
      {!isOwner && (
        <DialogRow {...LEAVE}>
          {(close) => (
            <ConfirmChange
              title={words.leaveTitle(card.name)}
              help={!card.isClosed && words.leaveHelp[card.visibility]}
              action={words.leaveAction}
              change={deleteAndGoHome(`/groups/${groupId}/members/${myId}`)}
              onClose={close}
            />
          )}
        </DialogRow>
      )}
      {can("group.delete", card) && (
        <DialogRow icon="trash-outline" title={words.delete} isDanger>
          {(close) => (
            <ConfirmChange
              title={words.deleteTitle(card.name)}
              help={words.deleteHelp}
              action={words.deleteAction}
              change={deleteAndGoHome(`/groups/${groupId}`)}
              onClose={close}
            />
          )}
        </DialogRow>
      )}
    </Section>
  );
};

export default ExitSection;
