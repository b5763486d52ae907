import { useStore } from "zustand";
import { sessionStore } from "@/store/session";

export const useSession = (select) => useStore(sessionStore, select);

export const useIsSignedIn = () =>
  useSession(({ status }) => status === "signedIn");

export const useMyId = () => useSession(({ profile }) => profile?.id);
