const { withPodfile } = require('expo/config-plugins');

const USE_PODS = '$RNFirebaseDisableSPM = true\n';

/** Static frameworks need this line. Firebase's own plugin adds it, but runs only with the Firebase files. */
module.exports = function withFirebasePods(config) {
  return withPodfile(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(USE_PODS)) mod.modResults.contents = USE_PODS + contents;
    return mod;
  });
};
