import { useMutation } from "@tanstack/react-query";
import { setProfile } from "@/services/accounts/session";
import { api } from "@/services/api";

export const useUpdateProfile = () =>
  useMutation({
    mutationFn: (changes) => api.patch("/me", changes),
    onSuccess: setProfile,
  });
