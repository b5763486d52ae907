import { can } from "#protocol/permissions";
import DialogRow from "@/components/ui/DialogRow";
import LinkRow from "@/components/ui/LinkRow";
import Section from "@/components/ui/Section";
import { strings } from "@/locales";
import VerificationDialog from "./VerificationDialog";

const words = strings.groups;

const TOOLS = [
  {
    route: "EditGroup",
    needs: "group.edit",
    icon: "color-palette-outline",
    title: words.edit,
  },
  {
    route: "EditGroup",
    needs: "group.extend",
    icon: "flame-outline",
    title: words.campfire.extend,
    isForCampfires: true,
  },
  {
    route: "Channels",
    needs: "channel.create",
    icon: "chatbubbles-outline",
    title: strings.channels.manage,
  },
  {
    route: "GroupEmoji",
    needs: "emoji.edit",
    icon: "happy-outline",
    title: words.info.emoji,
  },
  {
    route: "Bans",
    needs: "ban.manage",
    icon: "ban-outline",
    title: words.bans.title,
  },
];

/** The tools that my role has; nothing for a member. */
const AdminSection = ({ card }) => {
  const tools = TOOLS.filter(
    ({ needs, isForCampfires }) =>
      can(needs, card) && (card.isCampfire || !isForCampfires),
  );
  if (tools.length === 0) return null;

  return (
    <Section title={words.info.manage}>
      {tools.map(({ route, icon, title }) => (
        <LinkRow
          key={title}
          icon={icon}
          title={title}
          to={[route, { groupId: card.id }]}
        />
      ))}
      {can("group.askVerification", card) && !card.verified && (
        <DialogRow
          icon="shield-checkmark-outline"
          title={words.verification.ask}
        >
          {(close) => <VerificationDialog groupId={card.id} onClose={close} />}
        </DialogRow>
      )}
    </Section>
  );
};

export default AdminSection;
