const { withGradleProperties } = require('expo/config-plugins');

// AsyncStorage on Android holds 6 MB by default, which is less than five years of history.
const CAPACITY_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };

module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== CAPACITY_PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherProperties, CAPACITY_PROPERTY] };
  });
};
