module.exports = {
  dependencies: {
    // Its Android module is an unfinished stub, and there is no Wear OS app.
    "react-native-watch-connectivity": { platforms: { android: null } },
  },
};
