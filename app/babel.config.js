const { URL } = require('node:url');
const { version: runtimeVersion } = require('@babel/runtime/package.json');
const { plugins } = require('../babel.config');

function readApiUrl(isRelease) {
  const apiUrl = process.env.MOONWREN_API_URL ?? '';
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  if (!URL.canParse(apiUrl) || !protocols.includes(new URL(apiUrl).protocol)) {
    throw new Error(
      `MOONWREN_API_URL must be the API's ${protocols.join(' or ')} URL; received "${apiUrl}".`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

/** Replaces `process.env.<name>` with a string, since a phone has no environment. */
function inlineBuildSettings(api) {
  const isRelease = api.env('production');
  const platform = api.caller((caller) => caller?.platform);
  return {
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.MOONWREN_API_URL')) {
          path.replaceWith(api.types.valueToNode(readApiUrl(isRelease)));
        } else if (path.matchesPattern('process.env.EXPO_OS')) {
          path.replaceWith(api.types.valueToNode(platform));
        }
      },
    },
  };
}

module.exports = {
  // Given the runtime's version, Babel imports its newer helpers instead of copying them per module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  plugins: [...plugins, inlineBuildSettings],
};
