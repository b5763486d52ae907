import { useState } from "react";
import Row from "@/components/ui/Row";
import { useUsername } from "@/hooks/signIn/usePassword";
import { strings } from "@/locales";
import PasswordDialog from "./PasswordDialog";

const PasswordRow = () => {
  const username = useUsername();
  const [isOpen, setIsOpen] = useState(false);
  if (!username) return null;

  return (
    <>
      <Row
        icon="key-outline"
        title={strings.signIn.changePassword}
        detail={strings.signIn.signedInAs(username)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PasswordDialog onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default PasswordRow;
