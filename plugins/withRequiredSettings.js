const { withDangerousMod } = require('expo/config-plugins');

/** Stops a platform's project from being generated without a setting that it would crash for. */
module.exports = function withRequiredSettings(config, nameByPlatform) {
  for (const [platform, name] of Object.entries(nameByPlatform)) {
    withDangerousMod(config, [
      platform,
      (mod) => {
        if (!process.env[name]) throw new Error(`${name} is not set.`);
        return mod;
      },
    ]);
  }
  return config;
};
