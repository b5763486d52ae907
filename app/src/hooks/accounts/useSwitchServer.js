import { useMutation } from "@tanstack/react-query";
import { findServer } from "@/services/accounts/findServer";
import { switchServer } from "@/services/accounts/session";

export const useSwitchServer = () =>
  useMutation({
    mutationFn: async (address) => switchServer(await findServer(address)),
    meta: { isQuiet: true },
  });
