import WithCard from "@/components/features/groups/WithCard";
import MediaGrid from "@/components/features/media/MediaGrid";
import MissingPage from "@/components/layout/MissingPage";
import Page from "@/components/layout/Page";
import { strings } from "@/locales";

const MediaGridScreen = ({ navigation, route }) => {
  const { groupId, channelId } = route.params;
  const chat = ["Chat", { groupId, channelId }];

  return (
    <WithCard groupId={groupId}>
      {(card) => {
        const channel = card.channels.find(({ id }) => id === channelId);
        if (!channel) return <MissingPage />;

        return (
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
        );
      }}
    </WithCard>
  );
};

export default MediaGridScreen;
