process.env.TZ = "Europe/London";

// Packages that ship ES modules, Flow types or worklets, all of which need Babel.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify/flash-list",
  "standard-navigation",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      // The source relies on the React Compiler for its memoization, so tests compile it too.
      "^(?!.*node_modules).+\\.tsx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // Metro loads these from their `react-native` entry. Their CommonJS builds hide the worklets.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",

      "^react-native-gesture-handler$": "react-native-gesture-handler/src",
    },
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/",
    ],
    testMatch,
  };
}

module.exports = {
  // The first test of a run also waits for Babel to compile the routes.
  testTimeout: 180_000,
  projects: [
    createProject("ios", ["<rootDir>/{src,test}/**/*.test.{ts,tsx}"]),
    createProject("android", [
      "<rootDir>/src/platform/*.test.ts",
      "<rootDir>/test/screens/{accessibility,backButton}.test.tsx",
    ]),
  ],
};
