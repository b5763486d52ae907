import { useState } from "react";
import ReportDialog from "@/components/features/support/ReportDialog";
import Dialog from "@/components/layout/Dialog";
import ActionButton from "@/components/ui/ActionButton";
import { strings } from "@/locales";
import GroupBanner from "./GroupBanner";

/** A public group in full, which can be reported without joining it. */
const AboutDialog = ({ group, onClose }) => {
  const [isReporting, setIsReporting] = useState(false);
  if (isReporting)
    return <ReportDialog kind="group" targetId={group.id} onClose={onClose} />;

  return (
    <Dialog title={group.name} onClose={onClose}>
      <GroupBanner group={group} />
      <ActionButton
        kind="secondary"
        icon="flag-outline"
        title={strings.groups.info.report}
        onPress={() => setIsReporting(true)}
      />
    </Dialog>
  );
};

export default AboutDialog;
