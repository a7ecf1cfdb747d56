const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the size limit of AsyncStorage's database on Android, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return modConfig;
  });
};
