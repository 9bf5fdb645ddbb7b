const config = require('expo/metro-config').getDefaultConfig(__dirname);

// Without this, edits in src/ do not reach the open page.
config.watchFolders = [require('node:path').resolve(__dirname, '..')];

module.exports = config;
