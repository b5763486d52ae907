import * as Haptics from "expo-haptics";

const { ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

/** A phone with no motor refuses, and there is nothing to do about it. */
const feel = (play, kind) => () => void play(kind).catch(() => {});

export const haptics = {
  /** Passing a step or a threshold. */
  tick: feel(Haptics.selectionAsync),
  /** Picking something up, or starting a hold. */
  lift: feel(Haptics.impactAsync, ImpactFeedbackStyle.Medium),
  /** Putting it down. */
  drop: feel(Haptics.impactAsync, ImpactFeedbackStyle.Light),
  success: feel(Haptics.notificationAsync, NotificationFeedbackType.Success),
  warning: feel(Haptics.notificationAsync, NotificationFeedbackType.Warning),
};
