const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// Imports run downward only: a layer may use those listed after it.
const LAYERS = ["components", "hooks", "services", "store", "database", "device", "domain", "theme"];

// The barrel files of these packages would add megabytes to the phone bundles.
const BARRELS = [
  {
    name: "@lucide/icons",
    message: "Import @lucide/icons/icons/<name>.",
    allowTypeImports: true,
  },
  { name: "date-fns", message: "Import date-fns/<function>." },
];

// A browser and Jest let it pass. JSX drops spaces only where they come with a line break.
const BARE_TEXT = {
  selector:
    ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text|SvgLabel/]) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])",
  message: "On a phone, text outside <Text> is an error, even a space.",
};

const PRIMITIVES_ONLY = {
  group: [
    "../*",
    "**/app/**",
    "@/components/**",
    "@/services/**",
    "@/database/**",
    "@/hooks/records",
    "@/hooks/reads",
  ],
  message: "ui/ only draws: it knows no subject, reads no record and writes none.",
};

function importsBelow(layer, index) {
  const above = LAYERS.slice(0, index).map((name) => `**/${name}/**`);
  const impure = layer === "domain" ? ["react", "react-native*", "expo*", "drizzle-orm*"] : [];
  const patterns = [{ group: ["**/app/**", ...above, ...impure], message: "Imports run downward only." }];
  return {
    files: [`src/${layer}/**`],
    rules: { "no-restricted-imports": ["error", { paths: BARRELS, patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ["dist/", "drizzle/", ".expo/", "android/", "ios/", "test-results/"] },
  expo,
  {
    rules: {
      "no-restricted-imports": ["error", { paths: BARRELS }],
      "no-restricted-syntax": ["error", BARE_TEXT],
      "import/no-unresolved": ["error", { ignore: ["^wa-sqlite-api$"] }],
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: ["builtin", "external", "internal", "parent", "sibling"],
        },
      ],
    },
    settings: { "import/internal-regex": "^@/" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    // tsc knows what each module exports, which ESLint would parse every library to find out.
    rules: { "@typescript-eslint/no-explicit-any": "error", "import/namespace": "off" },
  },
  { files: ["*.js", "scripts/**", "e2e/**"], languageOptions: { globals: globals.node } },
  {
    files: ["test/**"],
    languageOptions: {
      globals: { ...globals.jest, ...globals.node, setTimeZone: "readonly", forgetAppModules: "readonly" },
    },
  },
  ...LAYERS.map(importsBelow),
  {
    files: ["src/components/ui/**"],
    rules: { "no-restricted-imports": ["error", { paths: BARRELS, patterns: [PRIMITIVES_ONLY] }] },
  },
]);
