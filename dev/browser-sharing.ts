import type { Sharing } from '~/modules/device/sharing';

const PRINT_FRAME_ID = 'print-frame';

/** A browser has no share sheet for files: a PDF goes through the print dialog, and a text file is downloaded. */
export function createBrowserSharing(): Sharing {
    return {
        async sharePdf(html, fileName) {
            document.getElementById(PRINT_FRAME_ID)?.remove();
            const frame = Object.assign(document.createElement('iframe'), { id: PRINT_FRAME_ID, title: fileName, srcdoc: html });
            frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
            await new Promise(resolve => {
                frame.addEventListener('load', resolve);
                document.body.append(frame);
            });
            frame.contentWindow?.print();
        },

        async shareTextFile({ fileName, mimeType, content }) {
            const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
            Object.assign(document.createElement('a'), { href, download: fileName }).click();
            URL.revokeObjectURL(href);
        },

        pickTextFile() {
            return new Promise(resolve => {
                const input = Object.assign(document.createElement('input'), { type: 'file' });
                input.addEventListener('change', () => resolve(input.files?.[0]?.text()));
                input.addEventListener('cancel', () => resolve(undefined));
                input.click();
            });
        },
    };
}
