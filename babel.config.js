module.exports = (api) => {
  api.cache(true);
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    plugins: [["inline-import", { extensions: [".sql"] }]],
    // Bundles only the Paper components that are imported.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
