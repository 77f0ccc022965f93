import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import { name as componentName } from '../app.json';
import { ANDROID_NOTIFICATION_DEFAULTS } from '../src/device/native/androidNotification';
import { createSignInBrowser } from '../src/device/native/signInBrowser';

jest.mock('react-native-app-auth', () => ({ authorize: async () => ({ codeVerifier: 'a' }) }));

const ANDROID_DIRECTORY = 'android/app/src/main';
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/fontawesome6/fonts';

const readText = filePath => readFileSync(filePath, 'utf8');
const removeQuotes = value => value.replaceAll('"', '');
const listFiles = (directory, pattern) =>
  readdirSync(directory, { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => path.join(directory, name));
const findMatches = (filePaths, pattern) => [
  ...new Set(filePaths.flatMap(filePath => readText(filePath).match(pattern) ?? [])),
];

const infoPlist = plist.parse(readText('ios/Doseline/Info.plist'));
const xcodeProject = xcode.project('ios/Doseline.xcodeproj/project.pbxproj').parseSync();
const { PBXBuildFile, PBXFileReference, PBXGroup, PBXResourcesBuildPhase } =
  xcodeProject.hash.project.objects;
const { manifest } = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  removeNSPrefix: true,
}).parse(readText(`${ANDROID_DIRECTORY}/AndroidManifest.xml`));

/** Paths by file reference id, without the files that CocoaPods and the build generate. */
function getXcodeFilePaths() {
  const groups = Object.values(PBXGroup).filter(group => group.children && group.path !== 'Pods');
  return new Map(
    groups.flatMap(group =>
      group.children
        .filter(({ value }) => PBXFileReference[value]?.sourceTree === '"<group>"')
        .map(({ value }) => [
          value,
          removeQuotes(path.posix.join('ios', group.path ?? '', PBXFileReference[value].path)),
        ]),
    ),
  );
}

function listXcodeResources() {
  const filePaths = getXcodeFilePaths();
  const { files } = Object.values(PBXResourcesBuildPhase).find(phase => phase.files);
  return files.map(({ value }) => filePaths.get(PBXBuildFile[value].fileRef));
}

describe('both projects', () => {
  it("register the scheme of the app's redirect URI", async () => {
    const { redirectUri } = await createSignInBrowser().requestAuthorization({});
    const [scheme] = redirectUri.split(':');

    expect(readText('android/app/build.gradle')).toContain(`appAuthRedirectScheme: "${scheme}"`);
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([scheme]);
  });

  it('start the component that index.js registers', () => {
    expect(readText(`${ANDROID_DIRECTORY}/java/com/doseline/mobile/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${componentName}"`,
    );
    expect(readText('ios/Doseline/AppDelegate.swift')).toContain(
      `reactNativeFactoryModuleName = "${componentName}"`,
    );
  });

  const sourcePaths = listFiles('src', /(?<!\.test)\.tsx?$/);
  // iOS finds a font by its PostScript name, which the file stores as UTF-16BE.
  const hasPostScriptName = (fontPath, name) =>
    readFileSync(fontPath).includes(Buffer.from(name, 'utf16le').swap16());

  it.each(findMatches(sourcePaths, /Poppins-\w+/g))('bundle the font %s', family => {
    const fontPath = `src/assets/fonts/${family}.ttf`;

    expect(hasPostScriptName(fontPath, family)).toBe(true);
    expect(listXcodeResources()).toContain(fontPath);
    expect(infoPlist.UIAppFonts).toContain(`${family}.ttf`);
  });

  it('bundle the icon font under the names that the app uses', () => {
    const [androidFamily] = findMatches(sourcePaths, /(?<=')FontAwesome6_\w+/g);
    const [iosFamily] = findMatches(sourcePaths, /FontAwesome6Free-\w+/g);

    expect(hasPostScriptName(`${ICON_FONT_DIRECTORY}/${androidFamily}.ttf`, iosFamily)).toBe(true);
    expect(infoPlist.UIAppFonts).toContain(`${androidFamily}.ttf`);
  });
});

describe('the Android project', () => {
  const xmlPaths = listFiles(ANDROID_DIRECTORY, /\.xml$/);

  it('has well-formed XML', () => {
    expect(xmlPaths.filter(xmlPath => XMLValidator.validate(readText(xmlPath)) !== true)).toEqual(
      [],
    );
  });

  it('contains every file resource that XML or JavaScript references', () => {
    const resources = listFiles(`${ANDROID_DIRECTORY}/res`, /\.(png|xml)$/).map(filePath => {
      const { dir, name } = path.parse(filePath);
      return `@${path.basename(dir).split('-')[0]}/${name}`;
    });
    // AppCompat supplies the resources prefixed with abc_.
    const references = [
      ...findMatches(xmlPaths, /@(drawable|mipmap|xml)\/(?!abc_)\w+/g),
      `@drawable/${ANDROID_NOTIFICATION_DEFAULTS.smallIcon}`,
    ];

    expect(resources).toEqual(expect.arrayContaining(references));
  });

  it("holds the permission for the foreground service's type", () => {
    const service = manifest.application.service.find(({ name }) => name.includes('notifee'));

    expect(service.foregroundServiceType).toBe('specialUse');
    expect(manifest['uses-permission']).toContainEqual({
      name: 'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
    });
  });
});

describe('the iOS project', () => {
  it('references only files that exist', () => {
    const filePaths = [...getXcodeFilePaths().values()];

    expect(filePaths).toContain('ios/Doseline/AppDelegate.swift');
    expect(filePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
  });

  it('bundles a privacy manifest that declares no tracking', () => {
    const manifestPath = listXcodeResources().find(filePath => filePath.endsWith('.xcprivacy'));

    expect(plist.parse(readText(manifestPath)).NSPrivacyTracking).toBe(false);
  });

  it('names a scene delegate that Expo defines', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const swiftPaths = listFiles('node_modules/expo/ios', /\.swift$/);

    expect(findMatches(swiftPaths, /(?<=@objc\()\w+/g)).toContain(scene.UISceneDelegateClassName);
  });

  it('permits the background task identifier that Expo registers', () => {
    const swiftPaths = listFiles('node_modules/expo-background-task/ios', /\.swift$/);

    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual(
      findMatches(swiftPaths, /(?<=BackgroundWorkerIdentifier = ")[^"]+/g),
    );
  });
});
