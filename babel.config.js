const { join, sep } = require("node:path");

const DRAWING = ["app", "src/components", "src/hooks", "src/device"].map(
  (path) => join(__dirname, path) + sep,
);

module.exports = (api) => {
  const isTest = api.env("test");
  return {
    presets: ["babel-preset-expo"],
    plugins: [["inline-import", { extensions: [".sql"] }]],
    overrides: [
      // As Metro does for a phone, Jest loads a library's modules when they are first used.
      isTest ? { test: /node_modules/, presets: [["babel-preset-expo", { lazyImports: () => true }]] } : {},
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
