const path = require('node:path');
const { compilerOptions } = require('./tsconfig.base.json');

const alias = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    path.dirname(pattern),
    path.join(__dirname, path.dirname(target)),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { alias, extensions: ['.ts', '.tsx', '.json'] }],
  ],
};
