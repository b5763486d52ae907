import Page from "@/components/layout/Page";
import PageList from "@/components/layout/PageList";
import ActionButton from "@/components/ui/ActionButton";
import LinkRow from "@/components/ui/LinkRow";
import Notice from "@/components/ui/Notice";
import Tile from "@/components/ui/Tile";
import { useTickets } from "@/hooks/support/useTickets";
import { strings } from "@/locales";
import { formatDateTime } from "@/locales/dates";

const words = strings.support;
const ICONS = {
  open: "time-outline",
  answered: "mail-unread-outline",
  closed: "checkmark",
};

const renderTicket = ({ id, subject, status, updatedAt }) => (
  <Tile>
    <LinkRow
      icon={ICONS[status]}
      title={subject}
      detail={`${words.statuses[status]} · ${formatDateTime(updatedAt)}`}
      to={["Ticket", { ticketId: id }]}
    />
  </Tile>
);

const SupportScreen = ({ navigation }) => (
  <Page
    title={words.title}
    right={
      <ActionButton
        title={words.create}
        onPress={() => navigation.navigate("NewTicket")}
      />
    }
  >
    <PageList
      query={useTickets()}
      renderItem={renderTicket}
      empty={
        <Notice
          icon="help-buoy-outline"
          title={words.none}
          help={words.noneHelp}
        />
      }
    />
  </Page>
);

export default SupportScreen;
