import { useState } from "react";
import { Keyboard } from "react-native";
import Frosted from "@/components/ui/Frosted";
import RoundButton from "@/components/ui/RoundButton";
import { strings } from "@/locales";
import { radius } from "@/theme/tokens";
import AttachSheet from "./AttachSheet";

const DISC = { borderRadius: radius.pill, borderWidth: 0 };

const AttachButton = ({ channel }) => {
  const [isOpen, setIsOpen] = useState(false);

  const open = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <>
      <Frosted style={DISC}>
        <RoundButton icon="add" label={strings.media.attach} onPress={open} />
      </Frosted>
      {isOpen && (
        <AttachSheet channel={channel} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};

export default AttachButton;
