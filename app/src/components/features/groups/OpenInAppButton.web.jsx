import { APP_SCHEME, invitePath } from "#protocol/links";
import ActionButton from "@/components/ui/ActionButton";
import { strings } from "@/locales";

const OpenInAppButton = ({ code }) => {
  const link = `${APP_SCHEME}:/${invitePath(encodeURIComponent(code))}?${new URLSearchParams({ server: location.origin })}`;
  return (
    <ActionButton
      role="link"
      href={link}
      kind="quiet"
      title={strings.groups.openInApp}
    />
  );
};

export default OpenInAppButton;
