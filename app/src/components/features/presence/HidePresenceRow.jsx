import ToggleRow from "@/components/ui/ToggleRow";
import { useSession } from "@/hooks/accounts/useSession";
import { useUpdateProfile } from "@/hooks/accounts/useUpdateProfile";
import { strings } from "@/locales";

const HidePresenceRow = () => {
  const isHidden = useSession(({ profile }) => Boolean(profile?.hidePresence));
  const { mutate, isPending, variables } = useUpdateProfile();

  return (
    <ToggleRow
      icon="eye-off-outline"
      title={strings.presence.hide}
      detail={strings.presence.hideHelp}
      value={isPending ? variables.hidePresence : isHidden}
      onChange={(hidePresence) => mutate({ hidePresence })}
    />
  );
};

export default HidePresenceRow;
