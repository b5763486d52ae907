/**
 * Android's chat bubbles, which show a web page that cannot reach the app's keychain. A single-use ticket
 * buys a pass to one channel. A pass is no session, so no other route and no socket accepts it.
 */
import { BUBBLE_TICKET_LIFE } from "#protocol/notifications";
import { notFound } from "../infra/errors.js";
import { digest, newSecret } from "../infra/ids.js";
import * as queries from "./bubbleQueries.js";
import { withPreviews } from "./previews.js";
import { listBlocks, listChannels, listGroups } from "./pushQueries.js";

const SHOWN_MESSAGES = 50;

export function createBubbles({ db, clock, access, messages }) {
  return {
    async issueTicket(session, channelId) {
      await access.demand(session.userId, "channel.view", { channelId });
      const ticket = newSecret();
      await queries.saveTicket(db, {
        sessionId: session.id,
        channelId,
        ticketHash: digest(ticket),
        ticketExpiresAt: clock.now() + BUBBLE_TICKET_LIFE,
      });
      return { ticket };
    },

    /** Resolves to a pass, or to nothing when the ticket is used, expired or for another channel. */
    async redeem(channelId, ticket) {
      const pass = newSecret();
      const traded = await queries.tradeTicket(db, {
        channelId,
        ticketHash: digest(ticket),
        passHash: digest(pass),
        now: clock.now(),
      });
      return traded && pass;
    },

    async holderOf(channelId, pass = "") {
      const holder = await queries.findPassHolder(db, channelId, digest(pass));
      if (!holder) throw notFound();
      return holder.userId;
    },

    async chat(userId, channelId) {
      const place = { channelId };
      const groupAccess = await access.demand(userId, "channel.view", place);
      const [[group], [channel], page] = await Promise.all([
        listGroups(db, [groupAccess.groupId]),
        listChannels(db, [channelId]),
        messages.page(userId, channelId, { limit: SHOWN_MESSAGES }),
      ]);
      const blocks = await listBlocks(
        db,
        page.items.map(({ authorId }) => authorId),
      );
      const isWelcome = ({ authorId }) =>
        !blocks.some(
          (block) => block.blockerId === userId && block.blockedId === authorId,
        );
      const shown = withPreviews(page.items.filter(isWelcome));
      return {
        group,
        channelName: channel.name,
        canSend: groupAccess.allows(userId, "message.send", place),
        items: shown.map((message) => ({
          ...message,
          isMine: message.authorId === userId,
          authorName: message.author.displayName,
          text: message.plainText,
        })),
      };
    },
  };
}
