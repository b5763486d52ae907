import { useState } from "react";
import PlaceRow from "@/components/features/groups/PlaceRow";
import Page from "@/components/layout/Page";
import PageList from "@/components/layout/PageList";
import ActionButton from "@/components/ui/ActionButton";
import Notice from "@/components/ui/Notice";
import SearchField from "@/components/ui/SearchField";
import { useExplore } from "@/hooks/groups/useExplore";
import { strings } from "@/locales";

const words = strings.groups.explore;

const ExploreScreen = ({ navigation }) => {
  const [typed, setTyped] = useState("");
  const isSearching = typed.trim() !== "";

  return (
    <Page title={words.title} up={["Home"]}>
      <PageList
        query={useExplore(typed)}
        header={
          <SearchField label={words.search} value={typed} onChange={setTyped} />
        }
        renderItem={(group) => <PlaceRow group={group} />}
        empty={
          <Notice
            icon="compass-outline"
            title={isSearching ? words.noMatch : words.none}
            help={isSearching ? words.noMatchHelp : words.noneHelp}
          >
            <ActionButton
              title={strings.groups.create}
              onPress={() => navigation.navigate("NewGroup")}
            />
          </Notice>
        }
      />
    </Page>
  );
};

export default ExploreScreen;
