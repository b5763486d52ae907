export const backSwipeUncovers = false;
