import { useNavigation } from "@react-navigation/native";
import BellButton from "@/components/features/notifications/BellButton";
import RoundButton from "@/components/ui/RoundButton";
import { strings } from "@/locales";

const HomeActions = () => {
  const { navigate } = useNavigation();

  return (
    <>
      <BellButton />
      <RoundButton
        icon="compass-outline"
        label={strings.home.explore}
        onPress={() => navigate("Explore", undefined, { pop: true })}
      />
      <RoundButton
        icon="add"
        label={strings.home.create}
        onPress={() => navigate("NewGroup", undefined, { pop: true })}
      />
    </>
  );
};

export default HomeActions;
