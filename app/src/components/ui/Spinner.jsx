import { ActivityIndicator } from "react-native";
import { useTheme } from "@/context/theme";
import { strings } from "@/locales";

const Spinner = ({ tone = "text", ...props }) => {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={strings.common.loading}
      color={colors[tone]}
      {...props}
    />
  );
};

export default Spinner;
