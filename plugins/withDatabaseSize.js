const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage caps its Android database at 6 MiB, which holds only a few hundred sessions. */
const DATABASE_SIZE_MB = 512;

module.exports = function withDatabaseSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
