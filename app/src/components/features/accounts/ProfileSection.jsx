import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { profileChanges } from "#protocol/schemas/accounts";
import AvatarEditor from "@/components/features/media/AvatarEditor";
import UnsavedGuard from "@/components/layout/UnsavedGuard";
import ActionButton from "@/components/ui/ActionButton";
import FormField from "@/components/ui/FormField";
import Section from "@/components/ui/Section";
import { useUpdateProfile } from "@/hooks/accounts/useUpdateProfile";
import { strings } from "@/locales";

const ProfileSection = ({ profile }) => {
  const update = useUpdateProfile();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(profileChanges),
    values: { displayName: profile.displayName },
  });
  const save = handleSubmit((changes) =>
    update.mutate(changes, { onSuccess: () => reset(changes) }),
  );

  return (
    <Section isBare>
      <AvatarEditor />
      <FormField
        control={control}
        name="displayName"
        label={strings.accounts.yourName}
        autoComplete="name"
        onSubmitEditing={save}
      />
      {formState.isDirty && (
        <ActionButton
          title={strings.common.save}
          isBusy={update.isPending}
          onPress={save}
        />
      )}
      <UnsavedGuard isActive={formState.isDirty} />
    </Section>
  );
};

export default ProfileSection;
