/** Packages ship JSX, Flow or ES modules more often than not; these large ones do not. */
const PLAIN_PACKAGES = [
  "@babel",
  "@testing-library",
  "emojibase-data",
  "fast-check",
  "jest-runner",
  "lodash",
  "markdown-it",
  "pretty-format",
  "react",
  "react-hook-form",
  "react-test-renderer",
  "ws",
  "zod",
];

const project = (platform) => {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    displayName: platform,
    testMatch: [`<rootDir>/src/**/*.test.{js,jsx}`],
    testPathIgnorePatterns: [`\\.(?!${platform})(android|ios)\\.test\\.`],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/testing/setUp.js"],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/src/$1",
      "^#protocol/(.*)$": "<rootDir>/../protocol/$1",
      "^#app-testing/(.*)$": "<rootDir>/testing/$1",
    },
    transform: {
      ...preset.transform,
      "\\.mjs$": preset.transform["\\.[jt]sx?$"],
    },
    transformIgnorePatterns: [`/node_modules/(${PLAIN_PACKAGES.join("|")})/`],
  };
};

module.exports = {
  projects: ["android", "ios"].map(project),
  testTimeout: 300_000,
  maxWorkers: 2,
};
