const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// react-native-paper optionally requires Material's icon set: a 1.3 MB font and its glyph map. The app gives it Ionicons.
config.resolver.blockList = [config.resolver.blockList, /vector-icons[\\/]MaterialCommunityIcons\.js$/].flat();

module.exports = config;
