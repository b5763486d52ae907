import { useNavigation } from "@react-navigation/native";
import ActionButton from "@/components/ui/ActionButton";
import Notice from "@/components/ui/Notice";
import { strings } from "@/locales";
import Page from "./Page";

/** Where a link leads when its target is gone, or was never ours to see. */
const MissingPage = () => {
  const navigation = useNavigation();

  return (
    <Page title={strings.common.appName} up={["Home"]}>
      <Notice
        icon="help-outline"
        title={strings.common.missing}
        help={strings.common.missingHelp}
      >
        <ActionButton
          title={strings.common.goHome}
          onPress={() => navigation.popTo("Home")}
        />
      </Notice>
    </Page>
  );
};

export default MissingPage;
