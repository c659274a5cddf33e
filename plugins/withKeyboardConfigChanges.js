const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A keyboard with arrow keys changes Android's `navigation` configuration when it connects or
 * sleeps. Unless the activity declares that change, Android recreates it, even during a recording.
 */
module.exports = function withKeyboardConfigChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const changes = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...changes].join('|');
    return manifestConfig;
  });
};
