/** Where an item or a push leads: to its message, or else to its group. */
export const routeOf = ({ groupId, channelId, messageId }) =>
  channelId
    ? { name: "Chat", params: { groupId, channelId, messageId } }
    : { name: "Group", params: { groupId } };
