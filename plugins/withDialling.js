const { withAndroidManifest } = require('expo/config-plugins');

/**
 * Android hides the phone and messaging apps from an app that does not declare these schemes.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDialling(config) {
  return withAndroidManifest(config, (mod) => {
    const intent = ['tel', 'sms'].map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    const queries = (mod.modResults.manifest.queries ??= []);
    if (!JSON.stringify(queries).includes('"tel"')) queries.push({ intent });
    return mod;
  });
};
