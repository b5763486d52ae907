import WithChannel from "@/components/features/channels/WithChannel";
import MediaGrid from "@/components/features/media/MediaGrid";
import Page from "@/components/layout/Page";
import { strings } from "@/locales";

const MediaGridScreen = ({ navigation, route }) => {
  const { groupId, channelId } = route.params;
  const chat = ["Chat", { groupId, channelId }];

  return (
    <WithChannel groupId={groupId} channelId={channelId}>
      {(card, channel) => (
        <Page
          place={card}
          title={strings.media.grid.title}
          subtitle={`#${channel.name}`}
          up={chat}
        >
          <MediaGrid
            channelId={channelId}
            onOpen={(mediaId) =>
              navigation.navigate("Viewer", { groupId, channelId, mediaId })
            }
            onLeave={() => navigation.popTo(...chat)}
          />
        </Page>
      )}
    </WithChannel>
  );
};

export default MediaGridScreen;
