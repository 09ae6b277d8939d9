const { expo } = require('../app.json');

// Paths in app.json are relative to the repository root.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  // A separate identity keeps a development build, and its fake billing, apart from the store build on the same phone.
  name: `${config.name} Dev`,
  scheme: `${config.scheme}-dev`,
  // Android allows cleartext HTTP in its debug variant; iOS needs this exception to reach the stand-in.
  ios: {
    ...config.ios,
    bundleIdentifier: `${config.ios.bundleIdentifier}.dev`,
    infoPlist: { ...config.ios.infoPlist, NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } },
  },
  android: { ...config.android, package: `${config.android.package}.dev` },
  platforms: [...config.platforms, 'web'],
  web: { output: 'single', favicon: config.icon },
};
