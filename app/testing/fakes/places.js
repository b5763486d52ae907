// A bare element, on which a test calls `onConfirm` as the native dialog would.
jest.mock("react-native-date-picker", () => ({
  __esModule: true,
  default: "DatePicker",
}));
