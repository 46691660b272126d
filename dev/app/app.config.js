const { expo } = require('@bedside/mobile/app.json');

// Without the release's ban on plain HTTP, since the dev server has no certificate.
module.exports = {
  name: 'Bedside dev',
  slug: 'bedside-dev',
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: { bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { package: `${expo.android.package}.dev` },
  plugins: expo.plugins.filter((plugin) => plugin[0] !== 'expo-build-properties'),
};
