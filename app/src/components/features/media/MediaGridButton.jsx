import { useNavigation } from "@react-navigation/native";
import RoundButton from "@/components/ui/RoundButton";
import { strings } from "@/locales";

const MediaGridButton = ({ groupId, channelId }) => {
  const navigation = useNavigation();

  return (
    <RoundButton
      icon="images-outline"
      label={strings.media.grid.open}
      onPress={() => navigation.navigate("MediaGrid", { groupId, channelId })}
    />
  );
};

export default MediaGridButton;
