const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises Android's 6 MB limit on AsyncStorage, which a home fills in about four years. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradleConfig;
  });
};
