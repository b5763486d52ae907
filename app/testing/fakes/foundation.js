import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
require("react-native-reanimated").setUpTests();

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// Nothing is laid out under jest, so the list is told that it has a phone's screen to fill.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: require("../../app.config") },
}));

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key))
      throw new Error("Invalid key provided to SecureStore.");
    return key;
  };
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(checked(key)) ?? null,
    setItemAsync: async (key, value) => void keychain.set(checked(key), value),
    deleteItemAsync: async (key) => void keychain.delete(checked(key)),
  };
});

jest.mock("expo-crypto", () => {
  const { createHash, webcrypto } = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash("sha256").update(text).digest(encoding),
  };
});

// The browser sheet, in which the person signs in at once.
jest.mock("expo-web-browser", () => ({
  openAuthSessionAsync: jest.fn(async (startUrl, returnUrl) => {
    const state = new URL(startUrl).searchParams.get("state");
    return {
      type: "success",
      url: `${returnUrl}#code=provider-token&state=${state}`,
    };
  }),
}));
