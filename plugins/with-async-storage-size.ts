import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Android's default is 6 MB, and a full history alone takes 5 MB. */
const DATABASE_SIZE_MEGABYTES = 64;

const withAsyncStorageSize: ConfigPlugin = config =>
    withGradleProperties(config, mod => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            'AsyncStorage_db_size_in_MB',
            String(DATABASE_SIZE_MEGABYTES),
        );
        return mod;
    });

export default withAsyncStorageSize;
