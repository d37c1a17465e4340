process.env.MOONWREN_API_URL ??= 'http://localhost:3000';

const { mergeConfig } = require('@react-native/metro-config');
const releaseConfig = require('../../app/metro.config');

// A debug build requests "index" from the project root, which selects this directory's entry.
module.exports = mergeConfig(releaseConfig, { projectRoot: __dirname });
