import { openURL } from "expo-linking";
import LinkRow from "@/components/ui/LinkRow";
import Row from "@/components/ui/Row";
import { useSession } from "@/hooks/accounts/useSession";
import { strings } from "@/locales";

/** The rows of Settings that lead to help, to blocked people and to deleting the account. */
const AccountRows = () => {
  const isModerator = useSession(({ profile }) => profile?.isModerator);
  const serverUrl = useSession((session) => session.serverUrl);

  return (
    <>
      <LinkRow
        icon="help-buoy-outline"
        title={strings.support.title}
        to={["Support"]}
      />
      <LinkRow
        icon="hand-left-outline"
        title={strings.accounts.blocked}
        to={["Blocked"]}
      />
      {isModerator && (
        <Row
          role="link"
          icon="shield-outline"
          title={strings.accounts.console}
          onPress={() => openURL(`${serverUrl}/console`)}
        />
      )}
      <LinkRow
        icon="trash-outline"
        title={strings.accounts.deletion.title}
        isDanger
        to={["DeleteAccount"]}
      />
    </>
  );
};

export default AccountRows;
