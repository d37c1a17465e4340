import path from 'node:path';
import { transformFileSync } from '@babel/core';
import babelConfig from '../../../app/babel.config';
import { APP_DIRECTORY } from '../paths';

function compileEntry(envName, apiUrl) {
  jest.replaceProperty(process, 'env', { ...process.env, MOONWREN_API_URL: apiUrl });
  const entryFile = path.join(APP_DIRECTORY, 'index.js');
  return transformFileSync(entryFile, { ...babelConfig, configFile: false, envName }).code;
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'api.invalid', 'https://', 'http://api.invalid'])(
  'a release build with MOONWREN_API_URL=%s fails',
  (apiUrl) => {
    expect(() => compileEntry('production', apiUrl)).toThrow(
      "MOONWREN_API_URL must be the API's https: URL",
    );
  },
);

test.each([
  ['production', 'https://api.invalid/moonwren/', 'https://api.invalid/moonwren'],
  ['development', 'http://localhost:3000', 'http://localhost:3000'],
])('a %s build inlines %s as %s', (envName, apiUrl, expected) => {
  expect(compileEntry(envName, apiUrl)).toMatch(`"${expected}"`);
});
