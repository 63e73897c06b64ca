import appJson from '../app.json';

const { name, slug, version, scheme, orientation, userInterfaceStyle, ios, android } = appJson.expo;

// This project root only serves JavaScript. Icons and config plugins belong to the native
// projects, which are generated from the repository root.
export default {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
