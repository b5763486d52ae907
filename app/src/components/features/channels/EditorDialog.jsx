import { useState } from "react";
import ConfirmChange from "@/components/features/groups/ConfirmChange";
import FormDialog from "@/components/layout/FormDialog";
import ActionButton from "@/components/ui/ActionButton";
import FormField from "@/components/ui/FormField";
import { useDialogChange } from "@/hooks/groups/useGroupChange";
import { strings } from "@/locales";
import { api } from "@/services/api";

/**
 * Creates one of a `kind`, "channels" or "categories", or edits or deletes `item`. It has the name field
 * of `form`, and `children` are the others.
 */
const EditorDialog = ({
  kind,
  words,
  groupId,
  item,
  form,
  children,
  onClose,
}) => {
  const [isDeleting, setIsDeleting] = useState(false);
  const save = useDialogChange(
    (values) =>
      item
        ? api.patch(`/${kind}/${item.id}`, values)
        : api.post(`/groups/${groupId}/${kind}`, values),
    onClose,
  );
  const submit = form.handleSubmit(
    (values) => save.isPending || save.mutate(values),
  );

  if (isDeleting)
    return (
      <ConfirmChange
        title={words.deleteTitle(item.name)}
        help={words.deleteHelp}
        action={words.delete}
        change={() => api.delete(`/${kind}/${item.id}`)}
        onClose={onClose}
      />
    );

  return (
    <FormDialog
      title={item ? strings.channels.edit(item.name) : words.create}
      action={item ? strings.common.save : strings.channels.createAction}
      mutation={save}
      footer={
        item && (
          <ActionButton
            kind="secondary"
            icon="trash-outline"
            title={words.delete}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      onSubmit={submit}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={strings.channels.name}
        autoCapitalize={kind === "channels" ? "none" : "sentences"}
        onSubmitEditing={submit}
      />
      {children}
    </FormDialog>
  );
};

export default EditorDialog;
