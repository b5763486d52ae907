import { useMutation, useQuery } from "@tanstack/react-query";
import { api } from "@/services/api";

/** Missing for people whose password an outside provider keeps. */
export const useUsername = () =>
  useQuery({
    queryKey: ["signInMethod"],
    queryFn: () => api.get("/me/sign-in"),
    staleTime: Infinity,
  }).data?.username;

export const useChangePassword = () =>
  useMutation({
    mutationFn: (passwords) => api.put("/me/password", passwords),
    gcTime: 0,
    meta: { isQuiet: true },
  });
