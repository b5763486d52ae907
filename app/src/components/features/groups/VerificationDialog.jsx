import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { ticketReply } from "#protocol/schemas/support";
import FormDialog from "@/components/layout/FormDialog";
import FormField from "@/components/ui/FormField";
import { useTicketPost } from "@/hooks/support/useTickets";
import { strings } from "@/locales";

const words = strings.groups.verification;

/** Asks for the badge, and leads to the ticket that this opens. */
const VerificationDialog = ({ groupId, onClose }) => {
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ticketReply),
    defaultValues: { text: "" },
  });
  const openTicket = ({ id: ticketId }) => {
    onClose();
    navigation.navigate("Ticket", { ticketId });
  };
  const send = useTicketPost(`/groups/${groupId}/verification`, openTicket, {
    isQuiet: true,
  });

  return (
    <FormDialog
      title={words.ask}
      help={words.help}
      action={words.send}
      mutation={send}
      onSubmit={handleSubmit((values) => send.mutate(values))}
      onClose={onClose}
    >
      <FormField control={control} name="text" label={words.why} multiline />
    </FormDialog>
  );
};

export default VerificationDialog;
