const { availableParallelism } = require("node:os");

const ES_MODULES =
  "(jest-)?react-native|@react-native|expo|@expo|@shopify/flash-list|standard-navigation|nativewind|@lucide|@exodus/bytes|pbf|d3-|internmap|excel-builder-vanilla";

// The syntax that a phone's Hermes gets. The presets name no engine, and would compile classes away as well.
const compiledFor = (platform) => ({
  "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "jest", engine: "hermes", platform } }],
  "\\.mjs$": ["babel-jest", { caller: { name: "metro", bundler: "jest", engine: "hermes", platform } }],
});

const shared = {
  runtime: "<rootDir>/test/support/runtime.js",
  // Inside Jest's sandbox, each look at a global is a slow call out of it.
  sandboxInjectedGlobals: ["Array", "JSON", "Map", "Math", "Number", "Object", "Set", "String"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULES}))`,
    "/node_modules/.+/(lib/commonjs|dist/cjs)/.+\\.js$",
    "/node_modules/@react-native/babel-preset/",
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
  ],
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/support/empty.js",
    "^@/(.*)$": "<rootDir>/src/$1",
  },
};

// The acceptance checks, and what meets Android's own location, pickers, map, printing, keyboard and timers.
const ON_ANDROID =
  "{acceptance,mission,nativeStyles,recording,replay,reports,slipsOnPhones,vaultAtTheGate,wrongClocks}";

const phone = (platform, screens) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: compiledFor(platform),
  testMatch: ["<rootDir>/test/device/*.test.js", `<rootDir>/test/screens/${screens}.test.js`],
  setupFilesAfterEnv: ["<rootDir>/test/support/phoneSetup.js"],
});

module.exports = {
  testSequencer: "<rootDir>/test/support/sequencer.js",
  // Jest would leave a core idle.
  maxWorkers: Math.min(8, availableParallelism()),
  testTimeout: 120_000,
  // A worker keeps every screen that it has loaded, and slows down past this.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...shared,
      displayName: "rules",
      transform: compiledFor(),
      testMatch: ["<rootDir>/test/{domain,database}/**/*.test.js"],
    },
    phone("ios", "*"),
    phone("android", ON_ANDROID),
  ],
};
