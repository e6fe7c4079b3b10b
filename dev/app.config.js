const { expo } = require("../app.json");

// The app's asset and plugin paths are relative to the parent directory.
const appConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, "web"],
  web: { output: "single", favicon: appConfig.icon },
};
