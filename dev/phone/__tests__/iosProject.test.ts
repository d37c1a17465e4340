import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import { name as componentName } from '../../../app/app.json';
import { APP_DIRECTORY, NODE_MODULES } from '../paths';

const resolveSource = (...segments) => path.resolve(APP_DIRECTORY, 'ios/Moonwren', ...segments);
const readSource = (...segments) => readFileSync(resolveSource(...segments), 'utf8');
const info = plist.parse(readSource('Info.plist'));

test('explains the camera and the photo library, and asks for nothing else', () => {
  const usageDescriptions = Object.entries(info).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('photo'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photo'),
  });
});

test('allows no cleartext traffic to the internet', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('keeps stored data out of the Files app and of backups', () => {
  expect(info.UIFileSharingEnabled).toBeUndefined();
  expect(info.UISupportsDocumentBrowser).toBeUndefined();
  expect(readSource('AppDelegate.swift')).toMatch(/^\s+excludeStorageFromBackup\(\)$/m);
});

test('declares health data and no tracking', () => {
  const manifest = plist.parse(readSource('PrivacyInfo.xcprivacy'));
  expect(manifest.NSPrivacyTracking).toBe(false);
  expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth',
      NSPrivacyCollectedDataTypeTracking: false,
    }),
  );
});

test("Expo's scene delegate starts the component that the entry registers", () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(readSource(NODE_MODULES, 'expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toMatch(
    `@objc(${scene.UISceneDelegateClassName})`,
  );
  expect(readSource('AppDelegate.swift')).toMatch(`ModuleName: String { "${componentName}" }`);
});

test('registers and bundles every font', () => {
  const fonts = readdirSync(path.join(APP_DIRECTORY, 'src/assets/fonts')).filter((file) =>
    file.endsWith('.ttf'),
  );
  expect([...info.UIAppFonts].sort()).toEqual(fonts.sort());
  const project = readSource('../Moonwren.xcodeproj/project.pbxproj');
  fonts.forEach((font) => expect(project).toMatch(`${font} in Resources */,`));
});

test("the launch screen's assets exist", () => {
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  expect(existsSync(resolveSource(`Images.xcassets/${UIColorName}.colorset`))).toBe(true);
  expect(existsSync(resolveSource(`Images.xcassets/${UIImageName}.imageset`))).toBe(true);
});

test('the app icon meets the App Store format', async () => {
  const icon = sharp(resolveSource('Images.xcassets/AppIcon.appiconset/AppIcon.png'));
  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
