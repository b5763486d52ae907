/** Props for the composer's input. A phone's grows by itself, and its Return key breaks the line. */
export const useComposerInput = () => ({ submitBehavior: "newline" });
