import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useController, useForm } from "react-hook-form";
import { reportGrounds } from "#protocol/schemas/moderation";
import FormDialog from "@/components/layout/FormDialog";
import FormField from "@/components/ui/FormField";
import RadioRows from "@/components/ui/RadioRows";
import { strings } from "@/locales";
import { api } from "@/services/api";
import { showToast } from "@/services/toast";

const words = strings.support.report;

/** `kind` is "message", "member" or "group". A member also needs the `groupId` where they were met. */
const ReportDialog = ({ kind, targetId, groupId, onClose }) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportGrounds),
    defaultValues: { reason: "spam", note: "" },
  });
  const { field: reason } = useController({ control, name: "reason" });
  const send = useMutation({
    mutationFn: (grounds) =>
      api.post("/reports", { kind, targetId, groupId, ...grounds }),
    onSuccess() {
      onClose();
      showToast(words.sent);
    },
    meta: { isQuiet: true },
  });

  return (
    <FormDialog
      title={words.titles[kind]}
      help={words.help}
      action={words.send}
      mutation={send}
      onSubmit={handleSubmit((grounds) => send.mutate(grounds))}
      onClose={onClose}
    >
      <RadioRows
        label={words.reason}
        options={words.reasons}
        value={reason.value}
        onChange={reason.onChange}
      />
      <FormField control={control} name="note" label={words.note} multiline />
    </FormDialog>
  );
};

export default ReportDialog;
