import { useEffect, useEffectEvent } from "react";

/** Calls `leave(answer)` once a form's save has been drawn as done, so that its UnsavedGuard is down by then. */
export function useLeaveOnSuccess({ isSuccess, data }, leave) {
  const onSuccess = useEffectEvent(() => leave(data));
  useEffect(() => {
    if (isSuccess) onSuccess();
  }, [isSuccess]);
}
