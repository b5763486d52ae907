import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { newTicket } from "#protocol/schemas/support";
import Page from "@/components/layout/Page";
import PageScroll from "@/components/layout/PageScroll";
import UnsavedGuard from "@/components/layout/UnsavedGuard";
import ActionButton from "@/components/ui/ActionButton";
import FormField from "@/components/ui/FormField";
import { useTicketPost } from "@/hooks/support/useTickets";
import { useLeaveOnSuccess } from "@/hooks/useLeaveOnSuccess";
import { strings } from "@/locales";

const words = strings.support;

const NewTicketScreen = ({ navigation }) => {
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newTicket),
    defaultValues: { subject: "", body: "" },
  });
  const send = useTicketPost("/tickets");
  useLeaveOnSuccess(send, ({ id: ticketId }) =>
    navigation.replace("Ticket", { ticketId }),
  );

  return (
    <Page title={words.create}>
      <PageScroll>
        <FormField
          control={control}
          name="subject"
          label={words.subject}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("body")}
        />
        <FormField
          control={control}
          name="body"
          label={words.body}
          multiline
          rows={6}
        />
        <ActionButton
          title={words.send}
          isBusy={send.isPending}
          onPress={handleSubmit((values) => send.mutate(values))}
        />
      </PageScroll>
      <UnsavedGuard
        isActive={formState.isDirty && !send.isPending && !send.isSuccess}
      />
    </Page>
  );
};

export default NewTicketScreen;
