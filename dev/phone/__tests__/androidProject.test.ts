import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { name as componentName } from '../../../app/app.json';
import { dependencies } from '../../../app/package.json';
import { APP_DIRECTORY, NODE_MODULES } from '../paths';

const SOURCE_DIRECTORY = path.join(APP_DIRECTORY, 'android/app/src/main');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tagName) => ['uses-permission', 'exclude'].includes(tagName),
});

const readSource = (file) => readFileSync(path.resolve(SOURCE_DIRECTORY, file), 'utf8');
const parseXml = (file) => parser.parse(readSource(file), true);
const listPermissions = (file) => parseXml(file).manifest['uses-permission'] ?? [];

const { application } = parseXml('AndroidManifest.xml').manifest;
const permissions = listPermissions('AndroidManifest.xml');

test('requests only the network, the camera and what reminders need', () => {
  const requestedNames = permissions
    .filter(({ node }) => node !== 'remove')
    .map(({ name }) => name.replace('android.permission.', ''));
  expect(requestedNames.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("each permission in a dependency's manifest is either requested or removed", () => {
  const libraryPermissions = Object.keys(dependencies)
    .map((name) => path.join(NODE_MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(listPermissions);
  expect(libraryPermissions).not.toHaveLength(0);
  expect(permissions.map(({ name }) => name)).toEqual(
    expect.arrayContaining(libraryPermissions.map(({ name }) => name)),
  );
});

test.each(['cloud-backup', 'device-transfer'])('excludes all data from %s', (transport) => {
  expect(application.allowBackup).toBe('false');
  const rules = parseXml(`res/${application.dataExtractionRules.slice(1)}.xml`);
  expect(rules['data-extraction-rules'][transport]).toEqual({
    exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      domain,
      path: '.',
    })),
  });
});

test("leaves cleartext traffic to React Native's placeholder, which is false in release", () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  expect(application.networkSecurityConfig).toBeUndefined();
  expect(readSource('../../build.gradle')).not.toMatch('usesCleartextTraffic');
});

test('the debug key never signs a release', () => {
  expect(readSource('../../build.gradle')).not.toMatch('signingConfigs.debug');
});

test('every resource is well-formed and every reference resolves', () => {
  const files = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter((file) =>
    file.endsWith('.xml'),
  );
  files.forEach(parseXml);
  const markup = files.map(readSource).join('');
  const definitions = [
    ...files.map((file) => file.replace(/^res.([a-z]+).*?(\w+)\.xml$/, '@$1/$2')),
    ...[...markup.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, type, name]) => `@${type}/${name}`,
    ),
  ];
  const references = markup.match(
    /(?<=[">])@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g,
  );
  expect(definitions).toEqual(expect.arrayContaining([...references, '@drawable/ic_notification']));
});

test('starts the component that the entry registers', () => {
  expect(readSource('java/app/moonwren/MainActivity.kt')).toMatch(
    `getMainComponentName(): String = "${componentName}"`,
  );
});
