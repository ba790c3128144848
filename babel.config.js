module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Only the release entry reads the Firebase project's settings.
  overrides: [
    {
      test: file => file === require.resolve('./index.js'),
      plugins: [['module:react-native-dotenv', { quiet: true }]],
    },
  ],
};
