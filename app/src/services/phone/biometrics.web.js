import { strings } from "@/locales";

export const findLockObstacle = async () => strings.phone.lockNotOnWeb;
export const proveOwner = async () => false;
