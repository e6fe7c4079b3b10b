const { expo } = require("../app.json");

// The app's asset and plugin paths are relative to the parent directory.
const appConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, "web"],
  // The type check generates the route types from the app itself.
  experiments: { ...appConfig.experiments, typedRoutes: false },
  web: { output: "single", favicon: appConfig.icon },
};
