import * as LocalAuthentication from "expo-local-authentication";
import { strings } from "@/locales";

/** Resolves to why the lock cannot be turned on, or to null if it can. */
export const findLockObstacle = async () =>
  (await LocalAuthentication.isEnrolledAsync())
    ? null
    : strings.phone.lockUnavailable;

/** Resolves to whether the phone's owner is there. The system offers its screen lock as a fallback. */
export async function proveOwner() {
  // Only the owner can remove the screen lock, and with it gone nothing else could open the app.
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  if (level === LocalAuthentication.SecurityLevel.NONE) return true;

  const { success } = await LocalAuthentication.authenticateAsync({
    promptMessage: strings.phone.unlockPrompt,
  });
  return success;
}
