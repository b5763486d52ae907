import { Toast } from "react-native-toast-notifications";

/** `action` is `{ label, onPress }`, such as a retry or an undo. A background task has no toasts. */
export const showToast = (message, action) =>
  Toast?.show(message, { data: { action }, duration: action ? 7000 : 4000 });

export const showError = (error) => showToast(error.message);
