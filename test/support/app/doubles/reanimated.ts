// The library's own double lacks useReducedMotion.
module.exports = {
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
};
