/** The phone's notifications, background tasks, biometrics, share sheet, shortcuts and widgets. */

// `tray` holds what is showing. `respond` hands over a tap or a reply the way that each system does.
jest.mock("expo-notifications", () => {
  const { runTask } = require("expo-task-manager");
  const isAndroid = require("react-native").Platform.OS === "android";
  const DEFAULT_ACTION_IDENTIFIER =
    "expo.modules.notifications.actions.DEFAULT";
  const tray = new Map();
  const categories = new Map();
  const listeners = new Set();
  const tasks = new Set();
  const permission = { granted: true, canAskAgain: true };

  /** Android's task gets the stored form, whose data is still text. */
  const stored = ({ content: { data, ...content }, ...request }) => ({
    ...request,
    content: { ...content, dataString: JSON.stringify(data) },
  });

  async function respond(request, userText) {
    const action = categories
      .get(request.content.categoryIdentifier)
      ?.find(({ textInput }) => textInput);
    if (userText !== undefined && !action)
      throw new Error("It has no reply field.");
    const actionIdentifier =
      userText === undefined ? DEFAULT_ACTION_IDENTIFIER : action.identifier;
    const responseTo = (to) => ({
      actionIdentifier,
      userText,
      notification: { request: to },
    });
    await Promise.all([
      ...[...listeners].map((listener) => listener(responseTo(request))),
      ...(isAndroid && userText !== undefined
        ? [...tasks].map((name) => runTask(name, responseTo(stored(request))))
        : []),
    ]);
  }

  return {
    tray,
    permission,
    listeners,
    respond,
    DEFAULT_ACTION_IDENTIFIER,
    AndroidImportance: { HIGH: 6 },
    getPermissionsAsync: async () => permission,
    requestPermissionsAsync: async () =>
      Object.assign(permission, { granted: true }),
    setNotificationChannelAsync: async () => null,
    setNotificationCategoryAsync: async (id, actions) =>
      void categories.set(id, actions),
    setNotificationHandler() {},
    async registerTaskAsync(name) {
      if (!isAndroid)
        throw new Error("Background remote notifications are off.");
      tasks.add(name);
    },
    scheduleNotificationAsync: async (request) =>
      void tray.set(request.identifier, JSON.parse(JSON.stringify(request))),
    getPresentedNotificationsAsync: async () =>
      [...tray.values()].map((request) => ({ request })),
    dismissNotificationAsync: async (id) => void tray.delete(id),
    addNotificationResponseReceivedListener: (listener) =>
      void listeners.add(listener),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
  };
});

jest.mock("expo-task-manager", () => {
  const tasks = new Map();
  return {
    defineTask: (name, run) => void tasks.set(name, run),
    runTask: (name, data) => tasks.get(name)({ data }),
  };
});

jest.mock("expo-background-task", () => {
  const scheduled = new Set();
  return {
    scheduled,
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async (name) => void scheduled.add(name),
    unregisterTaskAsync: async (name) => void scheduled.delete(name),
  };
});

jest.mock("react-native-notify-kit", () => ({
  __esModule: true,
  default: {
    createChannel: async ({ id }) => id,
    displayNotification: jest.fn(async ({ id }) => id),
    stopForegroundService: jest.fn(async () => {}),
    registerForegroundService() {},
    onBackgroundEvent() {},
  },
  AndroidImportance: { LOW: 2 },
  AndroidForegroundServiceType: {
    FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING: 512,
  },
}));

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0 },
  isEnrolledAsync: jest.fn(async () => true),
  getEnrolledLevelAsync: jest.fn(async () => 3),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

jest.mock("expo-screen-capture", () => {
  const listeners = new Set();
  return {
    takeScreenshot: () =>
      Promise.all([...listeners].map((listener) => listener())),
    addScreenshotListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
});

// As on a phone, clearing the payloads also deletes their files.
jest.mock("expo-sharing", () => {
  const payloads = [];
  return {
    payloads,
    shareAsync: jest.fn(async () => {}),
    getSharedPayloads: () => [...payloads],
    clearSharedPayloads() {
      const { disk } = require("expo-file-system");
      for (const { value } of payloads.splice(0)) disk.delete(value);
    },
  };
});

jest.mock("@/services/phone/conversations", () => ({
  Conversations:
    require("react-native").Platform.OS === "android"
      ? {
          publish: jest.fn(async () => {}),
          takeShareTargetId: jest.fn(async () => null),
          isBubbling: jest.fn(() => false),
        }
      : null,
}));

// Only the native side is replaced, so the library still builds and checks the widget's tree.
require("react-native").NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
  drawWidgetById: jest.fn(),
};

jest.mock("expo-widgets", () => ({
  createWidget: jest.fn(() => ({ updateSnapshot: jest.fn() })),
}));
