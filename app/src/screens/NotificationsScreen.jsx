import ItemRow from "@/components/features/notifications/ItemRow";
import Page from "@/components/layout/Page";
import PageList from "@/components/layout/PageList";
import Notice from "@/components/ui/Notice";
import RoundButton from "@/components/ui/RoundButton";
import Tile from "@/components/ui/Tile";
import { useItems, useMarkItemsRead } from "@/hooks/notifications/useItems";
import { strings } from "@/locales";

const words = strings.notifications;

const NotificationsScreen = ({ navigation }) => {
  const query = useItems();
  const markRead = useMarkItemsRead();

  const actions = (
    <>
      {query.data?.some(({ read }) => !read) && (
        <RoundButton
          icon="checkmark-done-outline"
          label={words.markAllRead}
          onPress={() => markRead.mutate()}
        />
      )}
      <RoundButton
        icon="options-outline"
        label={words.settings}
        onPress={() => navigation.navigate("NotificationSettings")}
      />
    </>
  );

  return (
    <Page title={words.title} right={actions}>
      <PageList
        query={query}
        renderItem={(item) => (
          <Tile>
            <ItemRow item={item} />
          </Tile>
        )}
        empty={
          <Notice
            icon="notifications-outline"
            title={words.emptyTitle}
            help={words.emptyHelp}
          />
        }
      />
    </Page>
  );
};

export default NotificationsScreen;
