import javascript from "@eslint/js";
import prettier from "eslint-config-prettier";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";
import { importRules } from "./eslint.imports.mjs";

const TEST_FILES = ["**/test/**", "tests/**"];

export default defineConfig(
  globalIgnores([
    "**/{dist,.expo,.turbo,.cache,.build}/",
    "packages/app/{ios,android}/",
    "packages/app/src/db/migrations/",
  ]),
  javascript.configs.recommended,
  typescript.configs.recommended,
  { rules: { eqeqeq: "error", "no-nested-ternary": "error" } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ["{packages/app,packages/map,dev}/**/*.{ts,tsx}"],
    extends: [
      react.configs.flat.recommended,
      react.configs.flat["jsx-runtime"],
      reactHooks.configs.flat.recommended,
    ],
    settings: { react: { version: "detect" } },
    rules: { "react/prop-types": "off" },
  },
  {
    files: ["**/*.{js,cjs,mjs}", ...TEST_FILES.map((pattern) => `${pattern}/*.{ts,tsx}`)],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  importRules,
  prettier,
);
