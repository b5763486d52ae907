/** Carries events between nodes. It may lose them: `onBreak` listeners hear when it might have. */
import { createLocalBus } from "./localBus.js";

export const openBus = async () => createLocalBus();
