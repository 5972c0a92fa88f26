import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const LIMIT_MB = '512';

/** On Android, AsyncStorage would refuse every save once all records together took 6 MB, however empty the phone. */
const withRoomForRecords: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', LIMIT_MB);
    return mod;
  });

export default withRoomForRecords;
