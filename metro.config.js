const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const envFile = join(__dirname, '.env');
const folder = name => new RegExp(`^${join(__dirname, name).replace(/\W/g, '\\$&')}\\b`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the settings into index.js, so Metro must not reuse its work once they change.
  cacheVersion: JSON.stringify([
    existsSync(envFile) && readFileSync(envFile, 'utf8'),
    Object.entries(process.env).filter(([name]) => name.startsWith('FIREBASE_')),
  ]),
  // Tests and emulators make and remove folders there faster than Metro's watcher survives.
  resolver: { blockList: [folder('build'), folder('.dev-data')] },
});
