// Android's fixes come from modules/locked-recording. The system would restart expo-location's
// service after a kill, with its notification and with nothing recording behind it.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'expo.modules.location.services.LocationTaskService';

module.exports = config =>
  withAndroidManifest(config, mod => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const others = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE) ?? [];
    application.service = [...others, { $: { 'android:name': SERVICE, 'tools:node': 'remove' } }];
    return mod;
  });
