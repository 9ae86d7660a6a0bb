const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage stops at 6 MB on Android. This is a ceiling; only what is stored takes space. */
const CAP_MB = 1024;

module.exports = config =>
  withGradleProperties(config, mod => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(CAP_MB),
    );
    return mod;
  });
