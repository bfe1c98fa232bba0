module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Leaves out Paper's unused components.
    plugins: ['react-native-paper/babel'],
  };
};
