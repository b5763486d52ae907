/** The screen beneath shows during the swipe, before it has the focus. */
export const backSwipeUncovers = true;
