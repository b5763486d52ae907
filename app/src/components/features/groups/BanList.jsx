import { useState } from "react";
import PardonRow from "@/components/features/accounts/PardonRow";
import PageList from "@/components/layout/PageList";
import Notice from "@/components/ui/Notice";
import SearchField from "@/components/ui/SearchField";
import { useGroupPeople } from "@/hooks/groups/useDetails";
import { useGroupChange } from "@/hooks/groups/useGroupChange";
import { strings } from "@/locales";
import { api } from "@/services/api";

const words = strings.groups.bans;

const BannedRow = ({ groupId, person }) => {
  const lift = useGroupChange(() =>
    api.delete(`/groups/${groupId}/bans/${person.id}`),
  );

  return (
    <PardonRow
      person={person}
      title={words.lift}
      label={words.liftFor(person.displayName)}
      isBusy={lift.isPending}
      onPress={() => lift.mutate()}
    />
  );
};

const BanList = ({ groupId }) => {
  const [typed, setTyped] = useState("");

  return (
    <PageList
      query={useGroupPeople(groupId, "bans", typed)}
      header={
        <SearchField label={words.search} value={typed} onChange={setTyped} />
      }
      renderItem={(person) => <BannedRow groupId={groupId} person={person} />}
      empty={
        <Notice icon="ban-outline" title={words.none} help={words.noneHelp} />
      }
    />
  );
};

export default BanList;
