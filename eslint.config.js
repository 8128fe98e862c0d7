import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import reactNative from "eslint-plugin-react-native";
import globals from "globals";

const forbidImports = (...rules) => ({
  "no-restricted-imports": ["error", { patterns: rules.map(([regex, message]) => ({ regex, message })) }],
});

const NO_BACKEND = ["(^|/)backend/", "The app reaches the backend over HTTP only."];
const NO_MOBILE = ["(^|/)mobile(/|$)", "Only the app imports the app."];
const appFolders = (...folders) => [
  `^(\\.\\./)+(${folders.join("|")})/`,
  "Imports run screens -> hooks -> services -> api, platform.",
];
const appLayer = (folders, ...forbidden) => ({
  files: folders.map(folder => `mobile/${folder}/**/*.js`),
  rules: forbidImports(NO_BACKEND, appFolders(...forbidden)),
});

const ICON_NAME = [
  "JSXAttribute[name.name=/[iI]con$/]",
  "Property[key.name=/[iI]con$/][value.type!=ArrowFunctionExpression]",
  "VariableDeclarator[id.name=/^icon$|ICONS?$/]",
  "JSXOpeningElement[name.name=Icon] > JSXAttribute[name.name=name]",
];
const COMPOSED_ICON = {
  selector: `:matches(${ICON_NAME}) :matches(TemplateLiteral, BinaryExpression[operator='+'])`,
  message: "Write an icon's name out in full: a build keeps only the icons whose names it finds in the source.",
};

export default [
  { ignores: ["data/", "mobile/{dist,android,ios,.expo,.export-*}/", "{bench,e2e}/out/"] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "no-var": "error",
      "prefer-const": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: [
      "*.js",
      "mobile/{*.config,firebaseFiles}.js",
      "mobile/{bundling,plugins}/*.js",
      "{backend,bench,e2e,scripts}/**/*.{js,cjs}",
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ["{bench,e2e}/**/*.js"], languageOptions: { globals: globals.browser } },
  { files: ["backend/**/*.js"], rules: forbidImports(NO_MOBILE) },
  {
    files: ["core/**/*.js"],
    ignores: ["**/__tests__/**"],
    languageOptions: { globals: { TextDecoder: "readonly", TextEncoder: "readonly" } },
    rules: forbidImports(NO_BACKEND, NO_MOBILE, ["^(node:|react|expo)", "core is pure and runs everywhere."]),
  },
  ...expo.map(config => ({ ...config, files: config.files ? [["mobile/**", ...config.files]] : ["mobile/**/*.js"] })),
  {
    files: ["mobile/**/*.js"],
    plugins: { "react-native": reactNative },
    rules: {
      ...forbidImports(NO_BACKEND),
      "no-restricted-syntax": ["error", COMPOSED_ICON],
      "react-native/no-color-literals": "error",
      "react-native/no-inline-styles": "error",
      "react-native/no-unused-styles": "error",
    },
  },
  appLayer(["components", "navigation"], "api"),
  appLayer(["hooks"], "components", "navigation"),
  appLayer(["services"], "components", "navigation", "hooks"),
  appLayer(["api", "platform"], "components", "navigation", "hooks", "services"),
  {
    files: ["**/__tests__/**/*.js", "e2e/**/*.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
