/** Android and browsers give the sound back to other apps by themselves. */
export function yieldToOtherApps() {}
