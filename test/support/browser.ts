import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { beforeAll, inject, onTestFinished } from 'vitest';
import { launchApp, NEEDS_CHROMIUM, type AppOptions } from './chromium';
import { describeRequiring } from './shared-data';

export { findAccessibilityViolations, readRecords, setAirplaneMode } from './chromium';

declare module 'vitest' {
    interface ProvidedContext {
        previewUrl: string;
    }
}

/** Uses node:http, because `fetch` times out after five minutes, which a first export can exceed. */
function waitForPreview() {
    return new Promise<void>((resolve, reject) => {
        get(inject('previewUrl'), async response => {
            const body = await text(response);
            return response.statusCode === 200 ? resolve() : reject(new Error(`The preview answered ${response.statusCode}: ${body}`));
        }).on('error', reject);
    });
}

/** Defines a suite that needs Chromium, the preview and `requirements`. */
export function describeInBrowser(requirements: (string | undefined)[], name: string, defineSuite: () => void) {
    describeRequiring([NEEDS_CHROMIUM, ...requirements], name, () => {
        beforeAll(waitForPreview);
        defineSuite();
    });
}

/** Opens the app in a Chromium that closes when the current test ends. */
export async function openApp(options: AppOptions) {
    const { browser, page } = await launchApp(inject('previewUrl'), options);
    onTestFinished(() => browser.close());
    return page;
}
