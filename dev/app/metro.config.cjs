/* global __dirname */
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Expo watches only the workspaces, and the app's source lies at the root.
config.watchFolders.push(path.resolve(__dirname, '../../src'));

module.exports = config;
