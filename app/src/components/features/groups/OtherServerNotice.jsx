import { useNavigation } from "@react-navigation/native";
import ActionButton from "@/components/ui/ActionButton";
import Notice from "@/components/ui/Notice";
import { useSwitchServer } from "@/hooks/accounts/useSwitchServer";
import { strings } from "@/locales";

/** A link never moves the app to another server without asking. */
const OtherServerNotice = ({ serverUrl }) => {
  const navigation = useNavigation();
  const change = useSwitchServer();

  return (
    <Notice
      icon="server-outline"
      title={strings.groups.otherServer}
      help={change.error?.message ?? strings.groups.otherServerHelp(serverUrl)}
    >
      <ActionButton
        title={strings.groups.switchServer}
        isBusy={change.isPending}
        onPress={() => change.mutate(serverUrl)}
      />
      <ActionButton
        kind="secondary"
        title={strings.common.cancel}
        onPress={() => navigation.popTo("Home")}
      />
    </Notice>
  );
};

export default OtherServerNotice;
