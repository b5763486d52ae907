import { useEffect } from "react";
import { useStore } from "zustand";
import { useCards } from "@/hooks/groups/useCards";
import { strings } from "@/locales";
import { openGroupStore } from "@/store/presence";

/** Names the browser's tab after the open place, and counts what is unread on Home. */
const TabTitle = () => {
  const { groupId } = useStore(openGroupStore);
  const { data: title = strings.common.appName } = useCards((cards) =>
    strings.home.tabTitle(
      cards.find(({ id }) => id === groupId)?.name ?? strings.common.appName,
      cards
        .filter(({ archived }) => !archived)
        .reduce((sum, { unreadCount }) => sum + unreadCount, 0),
    ),
  );

  useEffect(() => {
    document.title = title;
    return () => void (document.title = strings.common.appName);
  }, [title]);

  return null;
};

export default TabTitle;
