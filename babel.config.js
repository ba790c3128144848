const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');

function settingsIn(name) {
  const file = join(__dirname, name);
  return existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
}

/** Fails the build, since an app with no Firebase project could only crash. */
function requireSettings() {
  const given = { ...settingsIn('.env'), ...process.env };
  const missing = Object.keys(settingsIn('.env.example')).filter(name => !given[name]);
  if (missing.length > 0)
    throw new Error(`${missing.join(', ')} must be set. Copy .env.example to .env and fill it in.`);
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Only the release entry reads the Firebase project's settings.
  overrides: [
    {
      test: file => file === require.resolve('./index.js'),
      plugins: [() => ({ pre: requireSettings }), ['module:react-native-dotenv', { quiet: true }]],
    },
  ],
};
