import InviteLanding from "@/components/features/groups/InviteLanding";
import OtherServerNotice from "@/components/features/groups/OtherServerNotice";
import WelcomeCard from "@/components/layout/WelcomeCard";
import { useOtherServer } from "@/hooks/accounts/useOtherServer";

const InviteScreen = ({ route: { params } }) => {
  const otherServer = useOtherServer(params.server);

  return (
    <WelcomeCard>
      {otherServer ? (
        <OtherServerNotice serverUrl={otherServer} />
      ) : (
        <InviteLanding code={params.code} />
      )}
    </WelcomeCard>
  );
};

export default InviteScreen;
