import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import ActionButton from "@/components/ui/ActionButton";
import Field from "@/components/ui/Field";
import { strings } from "@/locales";
import { formatDateTime } from "@/locales/dates";
import { canShareLinks, shareLink } from "@/services/device/shareLink";

/** An invite's link, with the ways to pass it on. */
const InviteLink = ({ invite: { url, expiresAt } }) => {
  const [isCopied, setIsCopied] = useState(false);
  const [error, setError] = useState(null);

  return (
    <>
      <Field
        label={strings.groups.inviteHelp(formatDateTime(expiresAt))}
        value={url}
        error={error?.message}
        readOnly
        selectTextOnFocus
      />
      <ActionButton
        icon={isCopied ? "checkmark" : "copy-outline"}
        title={isCopied ? strings.groups.copied : strings.groups.copyLink}
        onPress={() => setStringAsync(url).then(setIsCopied, setError)}
      />
      {canShareLinks && (
        <ActionButton
          kind="secondary"
          icon="share-outline"
          title={strings.groups.shareLink}
          onPress={() => shareLink(url).catch(setError)}
        />
      )}
    </>
  );
};

export default InviteLink;
