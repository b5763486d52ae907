import PardonRow from "@/components/features/accounts/PardonRow";
import Page from "@/components/layout/Page";
import PageList from "@/components/layout/PageList";
import Notice from "@/components/ui/Notice";
import { useBlockedPeople, useSetBlocked } from "@/hooks/accounts/useBlocks";
import { strings } from "@/locales";

const words = strings.accounts;

const BlockedRow = ({ person }) => {
  const change = useSetBlocked(person.id);

  return (
    <PardonRow
      person={person}
      title={words.unblock}
      label={words.unblockPerson(person.displayName)}
      isBusy={change.isPending}
      onPress={() => change.mutate(false)}
    />
  );
};

const BlockedScreen = () => (
  <Page title={words.blocked}>
    <PageList
      query={{ data: useBlockedPeople() }}
      renderItem={(person) => <BlockedRow person={person} />}
      empty={
        <Notice
          icon="hand-left-outline"
          title={words.noBlocked}
          help={words.noBlockedHelp}
        />
      }
    />
  </Page>
);

export default BlockedScreen;
