const { expo } = require('../app.json');

module.exports = {
  name: `${expo.name} Dev`,
  slug: `${expo.slug}-dev`,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  // Expo Go's equivalent of the expo-localization plugin's option.
  extra: { supportsRTL: false },
};
