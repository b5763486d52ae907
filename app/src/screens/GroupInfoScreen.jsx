import { can } from "#protocol/permissions";
import AdminSection from "@/components/features/groups/AdminSection";
import ExitSection from "@/components/features/groups/ExitSection";
import GroupBanner from "@/components/features/groups/GroupBanner";
import InvitesSection from "@/components/features/groups/InvitesSection";
import MembersSection from "@/components/features/groups/MembersSection";
import PlacePage from "@/components/features/groups/PlacePage";
import VouchesSection from "@/components/features/groups/VouchesSection";
import PageScroll from "@/components/layout/PageScroll";
import LinkRow from "@/components/ui/LinkRow";
import Section from "@/components/ui/Section";
import { strings } from "@/locales";

const words = strings.groups.info;

const GroupInfoScreen = ({ route }) => {
  const { groupId } = route.params;

  return (
    <PlacePage
      groupId={groupId}
      title={words.title}
      up={["Group", { groupId }]}
    >
      {(card) => (
        <PageScroll>
          <GroupBanner group={card} />
          <Section>
            <LinkRow
              icon="notifications-outline"
              title={words.notifications}
              to={["NotificationSettings", { groupId }]}
            />
          </Section>
          {card.verified && <VouchesSection groupId={groupId} />}
          <MembersSection card={card} />
          {can("invite.create", card) && <InvitesSection groupId={groupId} />}
          <AdminSection card={card} />
          <ExitSection card={card} />
        </PageScroll>
      )}
    </PlacePage>
  );
};

export default GroupInfoScreen;
