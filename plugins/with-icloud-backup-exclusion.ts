import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUSION_SWIFT = `    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(resourceValues)`;

/** Excludes the document directory, which holds the photos and the offline pack, from iCloud backup on every launch. */
const withIcloudBackupExclusion: ConfigPlugin = config =>
    withAppDelegate(config, mod => {
        mod.modResults.contents = CodeGenerator.mergeContents({
            src: mod.modResults.contents,
            newSrc: EXCLUSION_SWIFT,
            tag: 'icloud-backup-exclusion',
            anchor: /let delegate = ReactNativeDelegate\(\)/,
            offset: 0,
            comment: '//',
        }).contents;
        return mod;
    });

export default withIcloudBackupExclusion;
