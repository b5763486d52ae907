import ItemRow from "@/components/features/notifications/ItemRow";
import Page from "@/components/layout/Page";
import PageScroll from "@/components/layout/PageScroll";
import ActionButton from "@/components/ui/ActionButton";
import Notice from "@/components/ui/Notice";
import Pending from "@/components/ui/Pending";
import RoundButton from "@/components/ui/RoundButton";
import Section from "@/components/ui/Section";
import { useItems, useMarkItemsRead } from "@/hooks/notifications/useItems";
import { strings } from "@/locales";

const words = strings.notifications;

const NotificationsScreen = ({ navigation }) => {
  const query = useItems();
  const markRead = useMarkItemsRead();
  const items = query.data;

  const actions = (
    <>
      {items?.some(({ read }) => !read) && (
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
      <PageScroll>
        {!items && <Pending query={query} />}
        {items?.length === 0 && !query.hasNextPage && (
          <Notice
            icon="notifications-outline"
            title={words.emptyTitle}
            help={words.emptyHelp}
          />
        )}
        {items?.length > 0 && (
          <Section>
            {items.map((item) => (
              <ItemRow key={item.id} item={item} />
            ))}
          </Section>
        )}
        {query.hasNextPage && (
          <ActionButton
            kind="secondary"
            title={
              query.isFetchNextPageError
                ? strings.common.retry
                : words.showOlder
            }
            isBusy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </PageScroll>
    </Page>
  );
};

export default NotificationsScreen;
