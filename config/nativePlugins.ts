import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';

// Android's default of 6 MB holds the cache of about one church with long posts.
const ASYNC_STORAGE_SIZE_MB = 256;

export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });

/** Every notification is local, so the app needs no APNs entitlement. */
export const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
