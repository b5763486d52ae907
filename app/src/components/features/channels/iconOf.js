export const iconOf = ({ isPrivate }) =>
  isPrivate ? "lock-closed-outline" : "chatbubble-outline";
