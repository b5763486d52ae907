import { useMutation } from "@tanstack/react-query";
import { setProfile } from "@/services/accounts/session";
import { api } from "@/services/api";
import { pickAndUpload } from "@/services/media/picking";

async function chooseAvatar() {
  const picture = await pickAndUpload();
  if (picture)
    await setProfile(await api.put("/me/avatar", { mediaId: picture.id }));
}

export const useChooseAvatar = () => useMutation({ mutationFn: chooseAvatar });

export const useRemoveAvatar = () =>
  useMutation({
    mutationFn: () => api.delete("/me/avatar"),
    onSuccess: setProfile,
  });
