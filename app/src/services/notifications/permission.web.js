/** The browser's permission to notify. Service workers, which show ours, exist only on secure pages. */
const PERMISSIONS = {
  granted: "granted",
  default: "askable",
  denied: "blocked",
};

export const readPermission = async () =>
  navigator.serviceWorker && window.Notification
    ? PERMISSIONS[Notification.permission]
    : "unsupported";

export const askPermission = () => Notification.requestPermission();

/** A page cannot open the browser's settings. */
export const openSystemSettings = null;
