const { join, sep } = require("node:path");

const DRAWING = ["app", "src/components", "src/hooks", "src/device"].map(
  (path) => join(__dirname, path) + sep,
);

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    plugins: [["inline-import", { extensions: [".sql"] }]],
    overrides: [
      {
        test: (file) => DRAWING.some((folder) => file?.startsWith(folder)),
        // No library takes a className, and NativeWind would wrap each of their views all the same.
        presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
        // Here rather than in app.config.ts, so that Jest runs the same compiled screens as a phone.
        plugins: ["react-compiler"],
      },
    ],
    // Bundles only the Paper components that are imported.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
