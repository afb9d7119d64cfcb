const { join, sep } = require("node:path");
const Runtime = require("jest-runtime").default;

const APP_FOLDERS = ["app", "src"].map((folder) => join(__dirname, "..", "..", folder) + sep);
const REACT_NATIVE = require.resolve("react-native");

/** Jest, with two things that a test can't do from inside its sandbox. */
module.exports = class extends Runtime {
  #partsOfReactNative = new Map();
  #appPaths = new Map();

  constructor(config, environment, ...rest) {
    super(config, environment, ...rest);
    const setTimeZone = (zone) => void (process.env.TZ = zone);
    setTimeZone("America/Chicago");
    Object.assign(environment.global, {
      setTimeZone,
      // Like a new process for the app's own modules, without the seconds that reloading React Native takes.
      forgetAppModules: () => {
        for (const path of this._moduleRegistry.keys()) {
          if (APP_FOLDERS.some((folder) => path.startsWith(folder))) this._moduleRegistry.delete(path);
        }
      },
    });
  }

  // Each use of `View` or `StyleSheet` is a `require`, which Jest would resolve anew.
  requireModuleOrMock(from, name) {
    // Every test loads the app again, and Jest remembers no name that it has mapped.
    if (name.startsWith("@/")) {
      if (!this.#appPaths.has(name)) this.#appPaths.set(name, this._resolver.getMockModule(from, name));
      return super.requireModuleOrMock(from, this.#appPaths.get(name));
    }
    if (from !== REACT_NATIVE) return super.requireModuleOrMock(from, name);
    const parts = this.#partsOfReactNative;
    if (!parts.has(name)) parts.set(name, super.requireModuleOrMock(from, name));
    return parts.get(name);
  }
};
