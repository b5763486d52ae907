import { useMemo } from "react";
import { toPlainText } from "#protocol/markup";
import { useIsBlocked } from "@/hooks/accounts/useBlocks";
import { strings } from "@/locales";
import { useKnownChannels } from "./useKnownChannels";

/** A quote in one line. */
export function useQuoteText(quote) {
  const channels = useKnownChannels();
  const isBlocked = useIsBlocked(quote.authorId);
  const text = useMemo(
    () => toPlainText(quote, channels).replace(/\s+/g, " "),
    [quote, channels],
  );
  if (quote.deletedAt) return strings.messages.deleted;
  if (isBlocked) return strings.messages.blocked;
  return text || strings.media.one[quote.attachmentType];
}
