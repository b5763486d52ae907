import { useEffect, useState } from "react";
import { strings } from "@/locales";
import Pending from "./Pending";

/** Between two loads, so that a touch waits for one screen's code and not for all of it. */
const PRELOAD_PAUSE = 30;

const loaders = [];

/** Fetches all the rest once the app is up, so that it opens at once later, and offline. */
export async function preloadAll() {
  for (const load of loaders) {
    await load().catch(() => {});
    await new Promise((resolve) => setTimeout(resolve, PRELOAD_PAUSE));
  }
}

/**
 * A component whose code is not needed to show Home. Unlike `React.lazy` it draws in the first frame
 * once loaded, and a failed load can be retried. `isQuiet` shows nothing meanwhile.
 */
export function onDemand(importComponent, { isQuiet } = {}) {
  let Loaded = null;
  const load = async () => void (Loaded ??= (await importComponent()).default);
  loaders.push(load);

  return function OnDemand(props) {
    const [attempt, setAttempt] = useState({ isDone: Boolean(Loaded) });

    useEffect(() => {
      if (attempt.error || attempt.isDone) return;
      const fail = () =>
        setAttempt({ error: new Error(strings.common.unreachable) });
      load().then(() => setAttempt({ isDone: true }), fail);
    }, [attempt]);

    if (Loaded) return <Loaded {...props} />;
    return isQuiet ? null : (
      <Pending query={{ ...attempt, refetch: () => setAttempt({}) }} />
    );
  };
}
