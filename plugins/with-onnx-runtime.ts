import { CodeGenerator, withDangerousMod, withPlugins, withPodfile, withSettingsGradle, type ConfigPlugin } from 'expo/config-plugins';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import packageJson from 'onnxruntime-react-native/package.json';

/** The package asks for the newest native runtime, which may not match its bindings and sends telemetry. */
const RUNTIME_VERSION = packageJson.version;
const PATCHED_BUILD_FILE = 'onnxruntime-react-native.gradle';

const BUILD_FILE_PATCHES: [pattern: RegExp, replacement: string][] = [
    [/(onnxruntime-android):latest\.integration/, `$1:${RUNTIME_VERSION}`],
    // Gradle 9 removed this class. The block applies to React Native 0.70 and older.
    [/^ {2}if \(VersionNumber\.parse[^}]+}\n/m, ''],
    // Google Play requires 16 KB page alignment, which is not the default of NDK 27.
    [/"-DANDROID_STL=c\+\+_shared",/, '$& "-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON",'],
    // The package has no tests, yet it ships these test libraries in the app.
    [/^.*"(org\.mockito|junit):.*\n/gm, ''],
];

const SETTINGS_GRADLE = `def onnxRuntimeProject = project(':onnxruntime-react-native')
def onnxRuntimeBuildFile = new File(settingsDir, '${PATCHED_BUILD_FILE}')
onnxRuntimeProject.buildFileName = onnxRuntimeProject.projectDir.toPath().relativize(onnxRuntimeBuildFile.toPath()).toString()`;

function patchBuildFile(contents: string): string {
    return BUILD_FILE_PATCHES.reduce((patchedContents, [pattern, replacement]) => {
        if (patchedContents.search(pattern) < 0) {
            throw new Error(`The build.gradle of onnxruntime-react-native ${RUNTIME_VERSION} does not match ${pattern}`);
        }
        return patchedContents.replace(pattern, replacement);
    }, contents);
}

/** Writes the patched build file into the Android project, so that node_modules stays as npm installed it. */
const withPatchedBuildFile: ConfigPlugin = config =>
    withDangerousMod(config, [
        'android',
        async mod => {
            const contents = await readFile(require.resolve('onnxruntime-react-native/android/build.gradle'), 'utf8');
            await writeFile(path.join(mod.modRequest.platformProjectRoot, PATCHED_BUILD_FILE), patchBuildFile(contents));
            return mod;
        },
    ]);

const withBuildFileOverride: ConfigPlugin = config =>
    withSettingsGradle(config, mod => {
        mod.modResults.contents = CodeGenerator.mergeContents({
            src: mod.modResults.contents,
            newSrc: SETTINGS_GRADLE,
            tag: 'onnx-runtime',
            anchor: /^include ':app'/,
            offset: 0,
            comment: '//',
        }).contents;
        return mod;
    });

const withPinnedPod: ConfigPlugin = config =>
    withPodfile(config, mod => {
        mod.modResults.contents = CodeGenerator.mergeContents({
            src: mod.modResults.contents,
            newSrc: `  pod 'onnxruntime-c', '${RUNTIME_VERSION}'`,
            tag: 'onnx-runtime',
            anchor: /use_expo_modules!/,
            offset: 1,
            comment: '#',
        }).contents;
        return mod;
    });

/** Makes onnxruntime-react-native build with this SDK. The package's own plugin only repeats what autolinking does. */
const withOnnxRuntime: ConfigPlugin = config => withPlugins(config, [withPatchedBuildFile, withBuildFileOverride, withPinnedPod]);

export default withOnnxRuntime;
