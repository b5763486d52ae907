/** Browsers hand a page no shares. Pasting and dropping into a chat take their place. */
export const receiveShare = async () => {};
