const { join, sep } = require("node:path");

const DRAWING = ["app", "src/components", "src/hooks", "src/device"].map(
  (path) => join(__dirname, path) + sep,
);

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    plugins: [["inline-import", { extensions: [".sql"] }]],
    // Here rather than in app.config.ts, so that Jest runs the same compiled screens as a phone.
    overrides: [
      {
        test: (file) => DRAWING.some((folder) => file?.startsWith(folder)),
        plugins: ["react-compiler"],
      },
    ],
    // Bundles only the Paper components that are imported.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
