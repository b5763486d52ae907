import GroupForm from "@/components/features/groups/GroupForm";
import WithCard from "@/components/features/groups/WithCard";
import { useSaveGroup } from "@/hooks/groups/useSaveGroup";
import { strings } from "@/locales";

const EditGroupScreen = ({ route: { params } }) => {
  const save = useSaveGroup(params.groupId);

  return (
    <WithCard groupId={params.groupId} needs="group.edit">
      {(card) => (
        <GroupForm
          title={strings.groups.edit}
          action={strings.common.save}
          initial={card}
          save={save}
        />
      )}
    </WithCard>
  );
};

export default EditGroupScreen;
