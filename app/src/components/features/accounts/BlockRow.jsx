import Row from "@/components/ui/Row";
import { useIsBlocked, useSetBlocked } from "@/hooks/accounts/useBlocks";
import { strings } from "@/locales";

/** A menu's row that blocks a person, or unblocks them. */
const BlockRow = ({ person: { id, displayName }, onDone }) => {
  const isBlocked = useIsBlocked(id);
  const change = useSetBlocked(id, { isQuiet: true });
  const { block, blockHelp, unblockPerson } = strings.accounts;

  return (
    <Row
      icon="hand-left-outline"
      title={(isBlocked ? unblockPerson : block)(displayName)}
      detail={change.error?.message ?? (!isBlocked && blockHelp)}
      disabled={change.isPending}
      onPress={() => change.mutate(!isBlocked, { onSuccess: onDone })}
    />
  );
};

export default BlockRow;
