const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is English only. Android would mirror it on a Hebrew or Arabic phone, and a slider would oppose the drag. */
module.exports = function withLeftToRightLayout(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
        application.$['android:supportsRtl'] = 'false';
        application.$['tools:replace'] = 'android:supportsRtl';
        return manifestConfig;
    });
};
