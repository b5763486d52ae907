import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

/** Lowest first. An area may import those on lower rows, and only through their index.js. */
const SERVER_AREAS = [
  ["access"],
  ["accounts"],
  ["groups"],
  ["channels"],
  ["media", "presence", "voice"],
  ["messages"],
  ["notifications"],
  ["moderation", "support"],
  ["flows", "console"],
];

/** Each folder of the app, with the others that it may import. */
const APP_FOLDERS = {
  theme: [],
  locales: [],
  store: [],
  services: ["store", "locales"],
  context: ["theme", "store"],
  hooks: ["context", "services", "store", "theme", "locales"],
  "components/ui": ["context", "theme", "locales"],
  "components/layout": ["components/ui", "context", "theme", "locales"],
  "components/features": [
    "components",
    "hooks",
    "context",
    "services",
    "store",
    "theme",
    "locales",
  ],
  screens: ["components", "hooks", "context", "theme", "locales"],
};

const serverZones = SERVER_AREAS.flatMap((row, level) =>
  row.map((area) => ({
    target: `server/src/${area}`,
    from: "server/src",
    except: [
      area,
      "infra",
      ...SERVER_AREAS.slice(0, level)
        .flat()
        .map((lower) => `${lower}/index.js`),
    ],
  })),
);

const appZones = Object.entries(APP_FOLDERS).map(([folder, allowed]) => ({
  target: `app/src/${folder}`,
  from: "app/src",
  except: [folder, ...allowed],
}));

const zones = [
  ...serverZones,
  ...appZones,
  { target: "server/src/infra", from: "server/src", except: ["infra"] },
  {
    target: "server/src/*/{routes,events,*Routes}.js",
    from: "server/src/*/*[qQ]ueries.js",
  },
  { target: "server/src", from: ["app", "scripts", "server/testing"] },
  { target: "app/src", from: "server" },
  { target: "protocol", from: ["app", "server"] },
];

const TESTS = ["**/*.test.{js,jsx}", "app/testing/**"];
const PLATFORM_ENDINGS = ["", ".web", ".android", ".ios"].flatMap(
  (platform) => [`${platform}.js`, `${platform}.jsx`],
);

/** What browsers and Node have and phones lack, so that neither the web build nor jest would fail on it. */
const NOT_ON_PHONES = {
  globals: [
    "BroadcastChannel",
    "crypto",
    "FinalizationRegistry",
    "Iterator",
    "localStorage",
    "MessageChannel",
    "navigator",
    "WebAssembly",
  ],
  properties: [
    { property: "toSorted" },
    { property: "throwIfAborted" },
    { object: "Array", property: "fromAsync" },
    { object: "Map", property: "groupBy" },
    { object: "Object", property: "groupBy" },
    {
      object: "Intl",
      allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"],
    },
  ],
};

const forbidImports = (...paths) => ({
  "no-restricted-imports": ["error", { paths }],
});

export default [
  { ignores: ["web", "data", "test-results", "app/{android,ios,dist,.expo}"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,jsx,cjs,mjs}"],
    plugins: { import: importPlugin },
    settings: {
      "import/resolver": {
        typescript: {
          project: "app/jsconfig.json",
          extensions: PLATFORM_ENDINGS,
        },
      },
      "import/extensions": [".js", ".jsx"],
      "import/ignore": ["node_modules"],
    },
    rules: {
      eqeqeq: "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/default": "error",
      "import/named": "error",
      "import/namespace": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-duplicates": "error",
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-unresolved": "error",
    },
  },
  {
    ignores: ["app/src/**", "protocol/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["e2e/**", "bench/**", "scripts/screenshots.js"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["app/**/*.{js,jsx}"],
    plugins: { react, "react-hooks": reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals["shared-node-browser"],
        process: "readonly",
        require: "readonly",
        requestAnimationFrame: "readonly",
        cancelAnimationFrame: "readonly",
      },
    },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
    },
  },
  {
    files: ["app/**/*.web.{js,jsx}"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["app/public/**"],
    languageOptions: {
      globals: { ...globals.serviceworker, ...globals.audioWorklet },
    },
  },
  {
    files: ["app/src/**"],
    rules: {
      "no-console": "error",
      ...forbidImports({
        name: "react-native",
        importNames: ["Platform", "Alert"],
        message: "Use a platform twin, or a dialog.",
      }),
    },
  },
  {
    files: ["app/src/**", "protocol/**"],
    ignores: ["**/*.web.*", ...TESTS],
    rules: {
      "no-restricted-globals": ["error", ...NOT_ON_PHONES.globals],
      "no-restricted-properties": ["error", ...NOT_ON_PHONES.properties],
    },
  },
  {
    files: ["app/src/services/**"],
    rules: forbidImports({
      name: "react",
      message: "Services know nothing of React.",
    }),
  },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: {
      "import/no-restricted-paths": "off",
      "no-restricted-imports": "off",
    },
  },
];
