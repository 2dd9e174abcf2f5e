import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from './sharing';

const EXPORT_DIRECTORY_NAME = 'exports';
const A4_SIZE_POINTS = { width: 595, height: 842 };
/** Read on iOS only. Android takes the margins from the `@page` rule of the HTML. */
const PAGE_MARGINS_POINTS = { top: 56, right: 56, bottom: 56, left: 56 };

/**
 * An export cannot be deleted when `shareAsync` resolves, because on Android the receiving app may read it later. It is deleted by
 * the next export or the next app start instead.
 */
function deleteExports(): void {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) {
        directory.delete();
    }
}

function prepareExportFile(fileName: string): File {
    deleteExports();
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create();
    return new File(directory, fileName);
}

export function createPhoneSharing(): Sharing {
    deleteExports();

    return {
        async sharePdf(html, fileName) {
            const printed = await printToFileAsync({ html, ...A4_SIZE_POINTS, margins: PAGE_MARGINS_POINTS });
            const file = prepareExportFile(fileName);
            await new File(printed.uri).move(file);
            await shareAsync(file.uri, { mimeType: 'application/pdf' });
        },

        async shareTextFile({ fileName, mimeType, content }) {
            const file = prepareExportFile(fileName);
            file.create();
            file.write(content);
            await shareAsync(file.uri, { mimeType });
        },

        async pickTextFile() {
            // No MIME type filter: Android providers label a CSV file as text, as a spreadsheet or as an octet stream.
            // Both native modules take only an array, although the TypeScript type also allows a string.
            const picked = await File.pickFileAsync({ mimeTypes: ['*/*'] });
            return picked.canceled ? undefined : picked.result.text();
        },
    };
}
