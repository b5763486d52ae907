jest.mock("expo-notifications", () => ({
  getPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
