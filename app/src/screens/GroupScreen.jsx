import { can } from "#protocol/permissions";
import ChannelList from "@/components/features/channels/ChannelList";
import GroupBanner from "@/components/features/groups/GroupBanner";
import InviteButton from "@/components/features/groups/InviteButton";
import WithCard from "@/components/features/groups/WithCard";
import Page from "@/components/layout/Page";
import PageScroll from "@/components/layout/PageScroll";
import RoundButton from "@/components/ui/RoundButton";
import { strings } from "@/locales";

const GroupScreen = ({ navigation, route: { params } }) => (
  <WithCard groupId={params.groupId}>
    {(card) => (
      <Page
        place={card}
        title={card.name}
        up={["Home"]}
        right={
          can("group.edit", card) && (
            <RoundButton
              icon="color-palette-outline"
              label={strings.groups.edit}
              onPress={() => navigation.navigate("EditGroup", params)}
            />
          )
        }
      >
        <PageScroll>
          <GroupBanner group={card} />
          <ChannelList card={card} />
          {can("invite.create", card) && <InviteButton groupId={card.id} />}
        </PageScroll>
      </Page>
    )}
  </WithCard>
);

export default GroupScreen;
