import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertNoProblems, executeExpo, PROJECT_ROOT, runCommand } from './command';

const ALLOWED_PERMISSIONS = ['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE'];
/** Libraries declare these in manifests that Gradle merges later, so the app's manifest must remove them. */
const REMOVED_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES'];
const AUTOLINKING_PATH = require.resolve('expo/bin/autolinking');

/** Maps a requirement to whether it is met. */
type Requirements = Record<string, boolean>;

interface NativeFiles {
  androidManifest: string;
  mainApplication: string;
  appDelegate: string;
  infoPlist: string;
  expoPlist: string;
  xcodeProject: string;
}

/** Runs prebuild in a temporary copy, because it writes native directories and edits package.json. */
function generateNativeFiles(): NativeFiles {
  const directory = mkdtempSync(path.join(tmpdir(), 'rowdeck-prebuild-'));
  const readOutput = (file: string): string => readFileSync(path.join(directory, file), 'utf8');
  try {
    for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(path.join(PROJECT_ROOT, entry), path.join(directory, entry), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'), 'junction');
    executeExpo(['prebuild', '--no-install'], directory);
    return {
      androidManifest: readOutput('android/app/src/main/AndroidManifest.xml'),
      mainApplication: readOutput('android/app/src/main/java/app/rowdeck/MainApplication.kt'),
      appDelegate: readOutput('ios/Rowdeck/AppDelegate.swift'),
      infoPlist: readOutput('ios/Rowdeck/Info.plist'),
      expoPlist: readOutput('ios/Rowdeck/Supporting/Expo.plist'),
      xcodeProject: readOutput('ios/Rowdeck.xcodeproj/project.pbxproj'),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function checkAndroid({ androidManifest, mainApplication }: NativeFiles): Requirements {
  const permissions = [...androidManifest.matchAll(/<uses-permission[^>]*android:name="[\w.]*\.(\w+)"[^>]*>/g)].map(
    ([element, name = '']) => ({ name, isRemoved: element.includes('tools:node="remove"') }),
  );
  return {
    'Android backup is off': androidManifest.includes('android:allowBackup="false"'),
    'Android allows no cleartext traffic': !/usesCleartextTraffic="true"|networkSecurityConfig/.test(androidManifest),
    'Android neither caches responses nor resends writes': mainApplication.includes('isOneShot() = true'),
    'Android updates are off': androidManifest.includes('"expo.modules.updates.ENABLED" android:value="false"'),
    [`Android requests only ${ALLOWED_PERMISSIONS.join(', ')}`]: permissions.every(
      ({ name, isRemoved }) => isRemoved || ALLOWED_PERMISSIONS.includes(name),
    ),
    [`Android removes ${REMOVED_PERMISSIONS.join(', ')}`]: REMOVED_PERMISSIONS.every((removedName) =>
      permissions.some(({ name, isRemoved }) => isRemoved && name === removedName),
    ),
  };
}

function checkIos({ appDelegate, infoPlist, expoPlist, xcodeProject }: NativeFiles): Requirements {
  // Prebuild applies expo-dev-client's plugin even when the module is not linked. The plugin adds a local network
  // reason, and a build phase that removes that reason from release builds.
  const releasePlist = xcodeProject.includes('Strip Local Network Keys for Release')
    ? infoPlist.replace(/<key>NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher /, '')
    : infoPlist;
  const usageKeys = releasePlist.match(/NS\w+UsageDescription/g) ?? [];
  return {
    'iOS allows no cleartext traffic': !/<key>NSAllows\w+<\/key>\s*<true\/>|NSExceptionDomains/.test(infoPlist),
    'iOS caches no responses': appDelegate.includes('URLCache(memoryCapacity: 0, diskCapacity: 0)'),
    'iOS updates are off': /<key>EXUpdatesEnabled<\/key>\s*<false\/>/.test(expoPlist),
    'iOS states its own Face ID reason': /<key>NSFaceIDUsageDescription<\/key>\s*<string>Rowdeck /.test(infoPlist),
    'iOS requests no permission except Face ID': usageKeys.every((key) => key === 'NSFaceIDUsageDescription'),
  };
}

function listLinkedModules(projectDirectory: string, platform: string): string[] {
  const output = execFileSync(process.execPath, [AUTOLINKING_PATH, 'resolve', '--platform', platform, '--json'], {
    cwd: projectDirectory,
    encoding: 'utf8',
  });
  return (JSON.parse(output) as { modules: { packageName: string }[] }).modules.map(({ packageName }) => packageName);
}

function checkLinkedModules(platform: 'android' | 'apple'): Requirements {
  const productionModules = listLinkedModules(PROJECT_ROOT, platform);
  const developmentModules = listLinkedModules(path.join(PROJECT_ROOT, 'dev'), platform);
  return {
    [`Production links the boot clock (${platform})`]: productionModules.includes('boot-clock'),
    [`Production links no development client or update service (${platform})`]: productionModules.every(
      (name) => !name.startsWith('expo-dev-') && name !== 'expo-updates',
    ),
    [`dev/ links the production modules and expo-dev-client (${platform})`]: [
      ...productionModules,
      'expo-dev-client',
    ].every((name) => developmentModules.includes(name)),
  };
}

runCommand(() => {
  const nativeFiles = generateNativeFiles();
  const requirements = Object.entries({
    ...checkAndroid(nativeFiles),
    ...checkIos(nativeFiles),
    ...checkLinkedModules('android'),
    ...checkLinkedModules('apple'),
  });
  const unmetRequirements = requirements.filter(([, isMet]) => !isMet).map(([requirement]) => requirement);
  assertNoProblems('Unmet requirements of the native configuration', unmetRequirements);
  console.log(`The native configuration meets all ${requirements.length} requirements.`);
});
