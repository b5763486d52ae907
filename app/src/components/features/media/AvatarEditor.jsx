import { StyleSheet, View } from "react-native";
import ActionButton from "@/components/ui/ActionButton";
import Face from "@/components/ui/Face";
import { useSession } from "@/hooks/accounts/useSession";
import { useChooseAvatar, useRemoveAvatar } from "@/hooks/media/useAvatar";
import { strings } from "@/locales";

const { avatar } = strings.media;

const AvatarEditor = () => {
  const profile = useSession((session) => session.profile);
  const choose = useChooseAvatar();
  const remove = useRemoveAvatar();
  if (!profile) return null;

  return (
    <View style={styles.editor}>
      <Face person={profile} size={90} />
      <View style={styles.actions}>
        <ActionButton
          kind="quiet"
          title={profile.avatarUrl ? avatar.change : avatar.add}
          isBusy={choose.isPending}
          onPress={() => choose.mutate()}
        />
        {Boolean(profile.avatarUrl) && (
          <ActionButton
            kind="quiet"
            title={avatar.remove}
            isBusy={remove.isPending}
            onPress={() => remove.mutate()}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  editor: { alignItems: "center" },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});

export default AvatarEditor;
