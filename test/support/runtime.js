const { join, sep } = require("node:path");
const Runtime = require("jest-runtime").default;

const APP_FOLDERS = ["app", "src"].map((folder) => join(__dirname, "..", "..", folder) + sep);

/** Jest, with two things that a test can't do from inside its sandbox. */
module.exports = class extends Runtime {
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
};
