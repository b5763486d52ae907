import { can } from "#protocol/permissions";
import ChannelList from "@/components/features/channels/ChannelList";
import GroupBanner from "@/components/features/groups/GroupBanner";
import InviteButton from "@/components/features/groups/InviteButton";
import WithCard from "@/components/features/groups/WithCard";
import HereFaces from "@/components/features/presence/HereFaces";
import VoiceRoomBar from "@/components/features/voice/VoiceRoomBar";
import Page from "@/components/layout/Page";
import PageScroll from "@/components/layout/PageScroll";
import RoundButton from "@/components/ui/RoundButton";
import { strings } from "@/locales";

const GroupScreen = ({ navigation, route }) => {
  const { groupId } = route.params;

  const actions = (
    <>
      <HereFaces groupId={groupId} />
      <RoundButton
        icon="information-circle-outline"
        label={strings.groups.info.title}
        onPress={() => navigation.navigate("GroupInfo", { groupId })}
      />
    </>
  );

  return (
    <WithCard groupId={groupId}>
      {(card) => (
        <Page place={card} title={card.name} up={["Home"]} right={actions}>
          <PageScroll>
            <GroupBanner group={card} />
            <VoiceRoomBar card={card} />
            <ChannelList card={card} />
            {can("invite.create", card) && <InviteButton groupId={groupId} />}
          </PageScroll>
        </Page>
      )}
    </WithCard>
  );
};

export default GroupScreen;
