import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import tseslint from "typescript-eslint";

const FOLDERS = ["core", "map", "server", "app", "dev", "bench"];
const MAY_IMPORT = {
  core: [],
  map: ["core"],
  server: ["core"],
  app: ["core", "map"],
  dev: ["core", "map", "server", "app"],
};

const folderLines = Object.entries(MAY_IMPORT).map(([folder, allowed]) => {
  const barred = FOLDERS.filter(
    (other) => other !== folder && !allowed.includes(other),
  );
  return {
    files: [`${folder}/**`],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: `^@fencerow/(${barred.join("|")})(/|$)`,
              message: `${folder} may import: ${allowed.join(", ") || "no other folder"}.`,
            },
            {
              regex: "^(\\.\\./)+(core|server|app|dev|bench)/",
              message: "Reach another folder by its @fencerow name.",
            },
          ],
        },
      ],
    },
  };
});

export default defineConfig(
  { ignores: ["**/dist/", "**/.expo/", "test-results/"] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/*.test.*", "**/test/**"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["app/**", "dev/browser/**"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  {
    files: ["app/**", "core/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks it." },
        {
          object: "Intl",
          property: "RelativeTimeFormat",
          message: "Hermes lacks it.",
        },
        {
          object: "Intl",
          property: "PluralRules",
          message: "Hermes lacks it.",
        },
        { object: "Intl", property: "ListFormat", message: "Hermes lacks it." },
        { object: "Intl", property: "Segmenter", message: "Hermes lacks it." },
      ],
    },
  },
  folderLines,
);
