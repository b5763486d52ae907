import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import SignInButton from "@/components/features/accounts/SignInButton";
import CardFace from "@/components/features/home/CardFace";
import ActionButton from "@/components/ui/ActionButton";
import Label from "@/components/ui/Label";
import Notice from "@/components/ui/Notice";
import Pending from "@/components/ui/Pending";
import { useIsSignedIn } from "@/hooks/accounts/useSession";
import { useInvitePreview, useJoinByInvite } from "@/hooks/groups/useInvite";
import { useOpenPlace } from "@/hooks/groups/useOpenPlace";
import { strings } from "@/locales";
import OpenInAppButton from "./OpenInAppButton";

/** What an invite leads to, and the way in. A member goes straight to the group. */
const InviteLanding = ({ code }) => {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const preview = useInvitePreview(code);
  const join = useJoinByInvite(code);
  const openPlace = useOpenPlace();
  const { group, joinedGroupId } = preview.data ?? {};
  const goHome = () => navigation.popTo("Home");

  useEffect(() => {
    if (joinedGroupId && !preview.isFetching) openPlace(joinedGroupId);
  }, [joinedGroupId, preview.isFetching, openPlace]);

  if ((preview.error ?? join.error)?.status === 404) {
    return (
      <Notice
        icon="time-outline"
        title={strings.groups.inviteExpired}
        help={strings.groups.inviteExpiredHelp}
      >
        <ActionButton title={strings.common.goHome} onPress={goHome} />
      </Notice>
    );
  }

  const wayHome = isSignedIn && (
    <ActionButton kind="quiet" title={strings.common.goHome} onPress={goHome} />
  );
  if (!group)
    return (
      <>
        <Pending query={preview} />
        {wayHome}
      </>
    );

  return (
    <>
      <Label
        role="heading"
        aria-level={1}
        size="title"
        weight="bold"
        isCentered
      >
        {strings.groups.invited}
      </Label>
      <CardFace group={group} style={styles.card} />
      <Label tone="muted" isCentered>
        {strings.groups.members(group.memberCount)}
      </Label>
      {isSignedIn ? (
        <ActionButton
          title={strings.groups.join}
          isBusy={join.isPending}
          onPress={() => join.mutate()}
        />
      ) : (
        <SignInButton title={strings.groups.signInToJoin} />
      )}
      <OpenInAppButton code={code} />
      {wayHome}
    </>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 0, alignSelf: "center", width: 180 },
});

export default InviteLanding;
