module.exports = {
  dependencies: {
    // Its Android module does not build, and relaunches the app. ShareActivity.kt replaces it.
    'react-native-share-menu': { platforms: { android: null } },
  },
};
