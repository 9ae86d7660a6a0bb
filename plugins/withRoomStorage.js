// AsyncStorage's default store on Android deletes its database when one attempt to open it fails,
// and stops at 6 MB. Its Room store does neither, and takes over the default one's data.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const PROPERTIES = {
  AsyncStorage_useNextStorage: 'true',
  // The library's own defaults are for Kotlin 1. KSP must match React Native's Kotlin.
  AsyncStorage_next_kspVersion: '2.1.20-2.0.1',
  AsyncStorage_next_roomVersion: '2.7.2',
};

module.exports = config =>
  withGradleProperties(config, mod => {
    for (const [name, value] of Object.entries(PROPERTIES)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, name, value);
    }
    return mod;
  });
