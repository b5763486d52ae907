export default {
  placeholder: (channelName) => `Message #${channelName}`,
  send: "Send",
  emptyTitle: "No messages yet",
  emptyHelp: "Say hello to get things going.",
  status: { sending: "Sending", sent: "Sent", failed: "Failed" },
  retry: "Retry",
  discard: "Discard",
};
