/** Our own Android module, for share targets and bubbles. It is null on iOS, and in a build without it. */
import { requireOptionalNativeModule } from "expo";

export const Conversations = requireOptionalNativeModule("Conversations");
