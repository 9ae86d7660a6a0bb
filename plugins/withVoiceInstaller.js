// From Android 11, Linking.sendIntent finds only the actions that the manifest names.
const { withAndroidManifest } = require('expo/config-plugins');

const ACTIONS = require('../src/lib/device/voiceInstallers.json');

module.exports = config =>
  withAndroidManifest(config, mod => {
    const [queries] = mod.modResults.manifest.queries;
    const others = queries.intent.filter(
      ({ action }) => !ACTIONS.includes(action[0].$['android:name']),
    );
    const ours = ACTIONS.map(name => ({ action: [{ $: { 'android:name': name } }] }));
    queries.intent = [...others, ...ours];
    return mod;
  });
