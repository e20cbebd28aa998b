const { getDefaultConfig } = require('@react-native/metro-config')

// The defaults turn inline requires on: a module is evaluated when first used.
module.exports = getDefaultConfig(__dirname)
