/** A browser can only buzz, which feels like an alert, and complains if it is asked before a first tap. */
const still = () => {};

export const haptics = {
  tick: still,
  lift: still,
  drop: still,
  success: still,
  warning: still,
};
