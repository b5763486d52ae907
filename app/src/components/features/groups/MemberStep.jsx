import { strings } from "@/locales";
import { api } from "@/services/api";
import ConfirmChange from "./ConfirmChange";

const REQUESTS = {
  remove: (group, userId) => api.delete(`${group}/members/${userId}`),
  ban: (group, userId) => api.put(`${group}/bans/${userId}`, {}),
  handOver: (group, userId) => api.put(`${group}/owner`, { userId }),
  handOverAndLeave: (group, userId) =>
    api.put(`${group}/owner`, { userId, leave: true }),
};

/** Confirms and takes one of the steps above. `onTaken` runs as soon as the server has agreed. */
const MemberStep = ({ step, groupId, member, onTaken, onClose }) => {
  const { title, help, action } = strings.groups.steps[step];

  return (
    <ConfirmChange
      title={title(member.displayName)}
      help={help}
      action={action}
      change={() =>
        REQUESTS[step](`/groups/${groupId}`, member.id).then(onTaken)
      }
      onClose={onClose}
    />
  );
};

export default MemberStep;
