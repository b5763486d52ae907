import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { strings } from "@/locales";
import ConfirmDialog from "./ConfirmDialog";

/** While `isActive`, asks before leaving the screen would lose what was typed. */
const UnsavedGuard = ({ isActive }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(isActive, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;

  return (
    <ConfirmDialog
      title={strings.common.discardTitle}
      action={strings.common.discard}
      cancel={strings.common.keepEditing}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
};

export default UnsavedGuard;
