import TicketThread from "@/components/features/support/TicketThread";
import MissingPage from "@/components/layout/MissingPage";
import Page from "@/components/layout/Page";
import PageScroll from "@/components/layout/PageScroll";
import Pending from "@/components/ui/Pending";
import { useTicket } from "@/hooks/support/useTickets";
import { strings } from "@/locales";

const TicketScreen = ({ route: { params } }) => {
  const query = useTicket(params.ticketId);
  const ticket = query.data;
  if (query.error?.status === 404) return <MissingPage />;

  return (
    <Page
      title={ticket?.subject ?? strings.support.title}
      subtitle={strings.support.statuses[ticket?.status]}
    >
      <PageScroll>
        {ticket ? <TicketThread ticket={ticket} /> : <Pending query={query} />}
      </PageScroll>
    </Page>
  );
};

export default TicketScreen;
