import type { Sharing, TextFile } from '~/modules/device/sharing';

export interface FakeSharing extends Sharing {
    sharedPdfs: { html: string; fileName: string }[];
    sharedTextFiles: TextFile[];
    /** The result of `pickTextFile`. Undefined means that the user cancels. */
    pickedText: string | undefined;
}

export function createFakeSharing(): FakeSharing {
    const sharing: FakeSharing = {
        sharedPdfs: [],
        sharedTextFiles: [],
        pickedText: undefined,
        async sharePdf(html, fileName) {
            sharing.sharedPdfs.push({ html, fileName });
        },
        async shareTextFile(file) {
            sharing.sharedTextFiles.push(file);
        },
        async pickTextFile() {
            return sharing.pickedText;
        },
    };
    return sharing;
}
