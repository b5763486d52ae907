import { StyleSheet } from "react-native";
import Glyph from "@/components/ui/Glyph";
import RoundButton from "@/components/ui/RoundButton";
import { strings } from "@/locales";
import { leaveRoom } from "@/services/voice/visit";

const LeaveButton = ({ fill, onLeave }) => {
  const leave = () => {
    leaveRoom();
    onLeave?.();
  };

  return (
    <RoundButton label={strings.voice.leaveRoom} fill={fill} onPress={leave}>
      <Glyph name="call" tone="error" style={styles.hungUp} />
    </RoundButton>
  );
};

const styles = StyleSheet.create({
  hungUp: { transform: [{ rotate: "135deg" }] },
});

export default LeaveButton;
