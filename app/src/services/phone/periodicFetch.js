/** What the system runs now and then while the app is closed: unsent messages, missed pushes and the widget. */
import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { restoreSession } from "../accounts/session";
import { whileSignedIn } from "../lifecycle";
import { postOutbox } from "../messages/outbox";
import { fetchMissedPushes } from "../notifications/pushes";
import { fetchWidget } from "./widget";

const TASK = "periodic-fetch";
const SHORTEST_INTERVAL_IN_MINUTES = 15;

defineTask(TASK, async () => {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  await restoreSession();
  const outcomes = await Promise.allSettled([
    postOutbox(),
    fetchMissedPushes(),
    fetchWidget(),
  ]);
  return outcomes.every(({ status }) => status === "fulfilled")
    ? Success
    : Failed;
});

whileSignedIn({
  // A phone that forbids background work must still open the app.
  start: () =>
    void BackgroundTask.registerTaskAsync(TASK, {
      minimumInterval: SHORTEST_INTERVAL_IN_MINUTES,
    }).catch(() => {}),
  stop: () => BackgroundTask.unregisterTaskAsync(TASK),
});
