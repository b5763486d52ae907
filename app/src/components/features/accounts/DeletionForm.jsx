import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import ActionButton from "@/components/ui/ActionButton";
import Field from "@/components/ui/Field";
import Section from "@/components/ui/Section";
import ToggleRow from "@/components/ui/ToggleRow";
import { strings } from "@/locales";
import { deleteAccount } from "@/services/accounts/deletion";
import { showToast } from "@/services/toast";

const words = strings.accounts.deletion;

const DeletionForm = () => {
  const navigation = useNavigation();
  const [typed, setTyped] = useState("");
  const [withContent, setWithContent] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess() {
      navigation.popToTop();
      showToast(words.done);
    },
    meta: { isQuiet: true },
  });

  return (
    <>
      <Section>
        <ToggleRow
          title={words.withContent}
          detail={words.withContentHelp}
          value={withContent}
          onChange={setWithContent}
        />
      </Section>
      <Field
        label={words.confirm}
        value={typed}
        error={deletion.error?.message}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onChangeText={setTyped}
      />
      <ActionButton
        kind="danger"
        title={words.action}
        disabled={typed.trim() !== words.word}
        isBusy={deletion.isPending}
        onPress={() => deletion.mutate({ withContent })}
      />
    </>
  );
};

export default DeletionForm;
