import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import englishStrings from '~/i18n/native/en.json';
import dutchStrings from '~/i18n/native/nl.json';
import { dependencies } from '~/package.json';
import { PROJECT_DIRECTORY } from '~/test/support/test-paths';
import { runExpo } from './expo-command';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'i18n/native', 'package.json', 'plugins', 'theme/colors.json'];
const RUNTIME_VERSION = dependencies['onnxruntime-react-native'];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pontje-prebuild-'));

function readOutput(relativePath: string) {
    return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function findMatches(text: string, pattern: RegExp) {
    return Array.from(text.matchAll(pattern), match => match[1]);
}

beforeAll(async () => {
    for (const input of PREBUILD_INPUTS) {
        cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
    await runExpo(outputDirectory, ['prebuild', '--no-install', '--template', './node_modules/expo/template.tgz']);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the Android project', () => {
    const readManifest = (sourceSet = 'main') => readOutput(`android/app/src/${sourceSet}/AndroidManifest.xml`);
    const readRuntimeBuildFile = () => readOutput('android/onnxruntime-react-native.gradle');

    test('requests only the permissions that the app uses, those of its dependencies included', () => {
        const dependencyManifests = Object.keys(dependencies)
            .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
            .filter(manifestPath => existsSync(path.join(outputDirectory, manifestPath)))
            .map(readOutput);
        const declaredPermissions = new Set(findMatches([readManifest(), ...dependencyManifests].join(), /android\.permission\.(\w+)/g));
        const removedPermissions = findMatches(readManifest(), /android\.permission\.(\w+)" tools:node="remove"/g);

        expect([...declaredPermissions].filter(permission => !removedPermissions.includes(permission)).sort()).toEqual([
            'ACCESS_NETWORK_STATE',
            'CAMERA',
            'INTERNET',
            'MODIFY_AUDIO_SETTINGS',
            'RECORD_AUDIO',
            'VIBRATE',
        ]);
    });

    test('turns automatic backup off', () => {
        expect(readManifest()).toContain('android:allowBackup="false"');
    });

    test('allows cleartext HTTP in debug builds only', () => {
        expect(readManifest('debug')).toContain('android:usesCleartextTraffic="true"');
        expect(readManifest()).not.toContain('usesCleartextTraffic');
    });

    test('raises the size limit of AsyncStorage', () => {
        expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
    });

    test('has a themed icon and a dark splash screen', () => {
        expect(readOutput('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
        expect(readOutput('android/app/src/main/res/values-night/colors.xml')).toContain('"splashscreen_background">#000000');
    });

    test('builds ONNX Runtime from the patched build file', () => {
        expect(readOutput('android/settings.gradle')).toMatch(
            /autolinkLibrariesFromCommand.*'onnxruntime-react-native\.gradle'.*buildFileName/s,
        );
    });

    test('pins the native ONNX Runtime', () => {
        expect(findMatches(readRuntimeBuildFile(), /:onnxruntime-android:(.+)@aar/g)).toEqual([RUNTIME_VERSION]);
    });

    test('does not use the class that Gradle 9 removed', () => {
        expect(readRuntimeBuildFile()).not.toContain('VersionNumber');
    });

    test('aligns the ONNX Runtime binding to 16 KB pages', () => {
        expect(readRuntimeBuildFile()).toContain('"-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON"');
    });
});

describe('the iOS project', () => {
    const readInfoPlist = () => readOutput('ios/Pontje/Info.plist').replace(/>\s+</g, '><');
    const PERMISSION_KEYS = ['NSCameraUsageDescription', 'NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'] as const;

    test('requests only the permissions that the app uses, and no background mode', () => {
        // A build phase of expo-dev-client removes the local network key from release builds.
        const expectedKeys = [...PERMISSION_KEYS, 'NSLocalNetworkUsageDescription'].sort();

        expect(findMatches(readInfoPlist(), /<key>(\w+UsageDescription|UIBackgroundModes)</g)).toEqual(expectedKeys);
    });

    test.each(PERMISSION_KEYS)('explains %s in English and Dutch', key => {
        expect(readInfoPlist()).toContain(`<key>${key}</key><string>${englishStrings.ios[key]}</string>`);
        expect(readOutput('ios/Pontje/Supporting/nl.lproj/InfoPlist.strings')).toContain(`${key} = "${dutchStrings.ios[key]}";`);
    });

    test('allows no cleartext HTTP outside the local network', () => {
        expect(readInfoPlist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    });

    test('keeps records out of iCloud backup', () => {
        expect(readInfoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
    });

    test('keeps photos and the pack out of iCloud backup', () => {
        expect(readOutput('ios/Pontje/AppDelegate.swift')).toMatch(
            /didFinishLaunching.*\.documentDirectory.*isExcludedFromBackup = true.*startReactNative/s,
        );
    });

    test.each(['AppIcon.appiconset', 'SplashScreenLogo.imageset'])('has a dark variant in %s', assetName => {
        expect(readdirSync(path.join(outputDirectory, 'ios/Pontje/Images.xcassets', assetName))).toContainEqual(
            expect.stringContaining('dark'),
        );
    });

    test('pins the native ONNX Runtime', () => {
        expect(readOutput('ios/Podfile')).toContain(`pod 'onnxruntime-c', '${RUNTIME_VERSION}'`);
    });
});

describe('autolinking', () => {
    function resolveRuntimeLink(platform: string) {
        const args = ['node_modules/expo/bin/autolinking', 'react-native-config', '--platform', platform, '--json'];
        const config = JSON.parse(execFileSync(process.execPath, args, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' }));
        return config.dependencies['onnxruntime-react-native'].platforms[platform];
    }

    test('registers ONNX Runtime on Android', () => {
        expect(resolveRuntimeLink('android').packageInstance).toBe('new OnnxruntimePackage()');
    });

    test('registers ONNX Runtime on iOS', () => {
        expect(path.basename(resolveRuntimeLink('ios').podspecPath)).toBe('onnxruntime-react-native.podspec');
    });
});
