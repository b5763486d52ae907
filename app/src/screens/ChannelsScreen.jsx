import ChannelManager from "@/components/features/channels/ChannelManager";
import PlacePage from "@/components/features/groups/PlacePage";
import PageScroll from "@/components/layout/PageScroll";
import { strings } from "@/locales";

const ChannelsScreen = ({ route: { params } }) => (
  <PlacePage
    groupId={params.groupId}
    needs="channel.create"
    title={strings.channels.manage}
  >
    {(card) => (
      <PageScroll>
        <ChannelManager card={card} />
      </PageScroll>
    )}
  </PlacePage>
);

export default ChannelsScreen;
