import { useNavigation } from "@react-navigation/native";
import ActionButton from "@/components/ui/ActionButton";
import Notice from "@/components/ui/Notice";
import { strings } from "@/locales";
import CardFan from "./CardFan";

const words = strings.home;

/** Home with no cards on it. */
const NoPlaces = ({ hasArchived }) => {
  const { navigate } = useNavigation();

  return (
    <Notice
      picture={<CardFan />}
      title={hasArchived ? words.allArchivedTitle : words.emptyTitle}
      help={words.emptyHelp}
    >
      <ActionButton
        icon="add"
        title={words.create}
        onPress={() => navigate("NewGroup")}
      />
      <ActionButton
        kind="secondary"
        icon="compass-outline"
        title={words.explore}
        onPress={() => navigate("Explore")}
      />
    </Notice>
  );
};

export default NoPlaces;
