import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useCards } from "@/hooks/groups/useCards";
import { addToTray } from "@/services/media/tray";
import { appendToDraft } from "@/services/messages/drafts";
import { openChatsIn } from "@/services/phone/openChats";
import { shareStore } from "@/store/phone";

/** The waiting share, the chats that can take it, and `shareTo(channel)`, which opens one with it in the composer. */
export function useShare() {
  const navigation = useNavigation();
  const { share } = useStore(shareStore);
  const cards = useCards();
  const chats = useMemo(
    () => cards.data && openChatsIn(cards.data),
    [cards.data],
  );

  const shareTo = useCallback(
    ({ id: channelId, groupId }) => {
      const { text, files } = shareStore.getState().share;
      if (text) appendToDraft(channelId, text);
      addToTray(channelId, files);
      navigation.replace("Chat", { groupId, channelId });
      shareStore.setState({ share: null });
    },
    [navigation],
  );

  // The person may have chosen the chat already, in the system's share sheet.
  const chosen = chats?.find(({ channel }) => channel.id === share?.channelId);
  useEffect(() => {
    if (chosen) shareTo(chosen.channel);
  }, [chosen, shareTo]);

  return {
    share,
    cards,
    chats,
    shareTo,
    isChoiceGone: Boolean(share?.channelId) && !chosen,
  };
}
