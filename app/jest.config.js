// Packages that ship only ES modules or untranspiled source.
const TRANSPILED = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs",
  "@shopify/flash-list",
  "d3-",
  "immer",
  "internmap",
  "polylabel",
  "quick-lru",
  "react-redux",
  "tinyqueue",
  "toastify-react-native",
  "uuid",
];

const project = (platform) => {
  // The app has no Babel configuration, so the preset that Metro uses by default is named here.
  const babel = [
    "babel-jest",
    {
      presets: ["babel-preset-expo"],
      caller: { name: "metro", bundler: "jest", platform },
    },
  ];
  return {
    preset: `jest-expo/${platform}`,
    transform: { "\\.[jt]sx?$": babel, "\\.mjs$": babel },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED.join("|")})`],
    setupFilesAfterEnv: ["<rootDir>/test/nativeModules.ts"],
  };
};

export default {
  projects: [project("ios"), project("android")],
  testTimeout: 300_000,
};
