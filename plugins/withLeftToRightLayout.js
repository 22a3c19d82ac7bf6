const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app's text is English, so a right-to-left system language must not mirror its layout. */
module.exports = function withLeftToRightLayout(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:supportsRtl'] = 'false';
    return config;
  });
};
