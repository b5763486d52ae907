import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { passwordChange } from "#protocol/schemas/signIn";
import Dialog from "@/components/layout/Dialog";
import ActionButton from "@/components/ui/ActionButton";
import FormField from "@/components/ui/FormField";
import Label from "@/components/ui/Label";
import { useChangePassword } from "@/hooks/signIn/usePassword";
import { strings } from "@/locales";
import { showToast } from "@/services/toast";

const SECRET = {
  secureTextEntry: true,
  autoCapitalize: "none",
  autoCorrect: false,
};

const PasswordDialog = ({ onClose }) => {
  const change = useChangePassword();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChange),
    defaultValues: { currentPassword: "", newPassword: "" },
  });

  const save = handleSubmit((passwords) =>
    change.mutate(passwords, {
      onSuccess() {
        showToast(strings.signIn.passwordChanged);
        onClose();
      },
      onError: ({ code, message }) =>
        setError(
          code === "wrong_password" ? "currentPassword" : "newPassword",
          { message },
          { shouldFocus: true },
        ),
    }),
  );

  return (
    <Dialog title={strings.signIn.changePassword} onClose={onClose}>
      <Label tone="muted">{strings.signIn.changeHelp}</Label>
      <FormField
        {...SECRET}
        control={control}
        name="currentPassword"
        label={strings.signIn.currentPassword}
        autoComplete="current-password"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("newPassword")}
      />
      <FormField
        {...SECRET}
        control={control}
        name="newPassword"
        label={strings.signIn.newPassword}
        autoComplete="new-password"
        onSubmitEditing={save}
      />
      <ActionButton
        title={strings.common.save}
        isBusy={change.isPending}
        onPress={save}
      />
    </Dialog>
  );
};

export default PasswordDialog;
