import WithCard from "@/components/features/groups/WithCard";
import GroupLevels from "@/components/features/notifications/GroupLevels";
import GroupList from "@/components/features/notifications/GroupList";
import PermissionBanner from "@/components/features/notifications/PermissionBanner";
import QuietHoursSection from "@/components/features/notifications/QuietHoursSection";
import Page from "@/components/layout/Page";
import PageScroll from "@/components/layout/PageScroll";
import Pending from "@/components/ui/Pending";
import { useSettings } from "@/hooks/notifications/useSettings";
import { strings } from "@/locales";

/** Levels for one group and its channels or, given no group, for all groups; and quiet hours. */
const NotificationSettingsScreen = ({ route: { params } }) => {
  const groupId = params?.groupId ?? params?.of;
  const query = useSettings();
  const { levels, quietHours } = query.data ?? {};

  const page = (card) => (
    <Page
      place={card}
      title={strings.notifications.settings}
      subtitle={card && `${card.emoji} ${card.name}`}
    >
      <PageScroll>
        <PermissionBanner />
        {!levels && <Pending query={query} />}
        {levels && card && <GroupLevels card={card} levels={levels} />}
        {levels && <QuietHoursSection quietHours={quietHours} />}
        {levels && !card && <GroupList levels={levels} />}
      </PageScroll>
    </Page>
  );

  return groupId ? <WithCard groupId={groupId}>{page}</WithCard> : page();
};

export default NotificationSettingsScreen;
