import MemberList from "@/components/features/groups/MemberList";
import MemberStep from "@/components/features/groups/MemberStep";
import PlacePage from "@/components/features/groups/PlacePage";
import { strings } from "@/locales";

/** An owner picks the next one, and then stays as an admin or leaves. */
const HeirScreen = ({ navigation, route }) => {
  const { groupId, step } = route.params;
  const isLeaving = step === "leave";

  return (
    <PlacePage
      groupId={groupId}
      needs="group.handOver"
      title={strings.groups.heir.title}
      up={null}
    >
      {() => (
        <MemberList
          groupId={groupId}
          renderDialog={(member, close) => (
            <MemberStep
              step={isLeaving ? "handOverAndLeave" : "handOver"}
              groupId={groupId}
              member={member}
              onTaken={() =>
                isLeaving ? navigation.popTo("Home") : navigation.goBack()
              }
              onClose={close}
            />
          )}
        />
      )}
    </PlacePage>
  );
};

export default HeirScreen;
