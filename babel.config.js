const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the runtime's version, the preset inlines its newer helpers into every module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
  plugins: [
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
