module.exports = {
  dependencies: {
    // On iOS, React Native's own Share sends files.
    'react-native-share': { platforms: { ios: null } },
  },
};
