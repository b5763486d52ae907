import GroupForm from "@/components/features/groups/GroupForm";
import { useSaveGroup } from "@/hooks/groups/useSaveGroup";
import { strings } from "@/locales";
import { PALETTES } from "@/theme/palettes";

const [colorA, colorB] = PALETTES.sunset;
const BLANK = {
  name: "",
  emoji: "🏠",
  colorA,
  colorB,
  visibility: "private",
  description: "",
  isCampfire: false,
  endsAt: null,
};

const NewGroupScreen = () => (
  <GroupForm
    title={strings.groups.create}
    action={strings.groups.createAction}
    initial={BLANK}
    save={useSaveGroup()}
  />
);

export default NewGroupScreen;
