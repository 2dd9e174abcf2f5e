module.exports = {
    dependencies: {
        // Its unimodule.json makes autolinking take it for an Expo module and skip it on Android.
        'onnxruntime-react-native': { platforms: { android: { sourceDir: 'android' } } },
    },
};
