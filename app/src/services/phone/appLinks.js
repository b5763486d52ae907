import { APP_SCHEME } from "#protocol/links";

export const groupLink = (groupId) => `${APP_SCHEME}://g/${groupId}`;

export const chatLink = ({ groupId, channelId }) =>
  `${groupLink(groupId)}/c/${channelId}`;
