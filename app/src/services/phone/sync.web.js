import { whileSignedIn } from "../lifecycle";

// It keeps the app for offline starts and shows notifications. Insecure pages have no service workers.
whileSignedIn({
  start: () =>
    void navigator.serviceWorker
      ?.register("/service-worker.js")
      .catch(() => {}),
});
