import { useState } from "react";
import PageList from "@/components/layout/PageList";
import Notice from "@/components/ui/Notice";
import SearchField from "@/components/ui/SearchField";
import Tile from "@/components/ui/Tile";
import { useGroupPeople } from "@/hooks/groups/useDetails";
import { strings } from "@/locales";
import MemberRow from "./MemberRow";

const words = strings.groups.roster;

/** Every member, a page at a time. `renderDialog(member, close)` draws what choosing one opens. */
const MemberList = ({ groupId, renderDialog }) => {
  const [typed, setTyped] = useState("");
  const [chosen, setChosen] = useState(null);

  return (
    <>
      <PageList
        query={useGroupPeople(groupId, "members", typed)}
        header={
          <SearchField label={words.search} value={typed} onChange={setTyped} />
        }
        renderItem={(member) => (
          <Tile>
            <MemberRow member={member} onChoose={setChosen} />
          </Tile>
        )}
        empty={
          <Notice
            icon="people-outline"
            title={words.noMatch}
            help={words.noMatchHelp}
          />
        }
      />
      {chosen && renderDialog(chosen, () => setChosen(null))}
    </>
  );
};

export default MemberList;
