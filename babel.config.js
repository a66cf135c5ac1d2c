module.exports = {
  // Imports Paper's components one by one, so that a start does not evaluate all of them.
  env: { production: { plugins: ["react-native-paper/babel"] } },
  presets: ["babel-preset-expo"],
};
