import axe from 'axe-core';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type BrowserContextOptions, type Page } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** Keeps the page and Chromium's own services from reaching an outside address. */
const LOOPBACK_ONLY_FLAG = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1';

function findChromium() {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = process.env.CHROMIUM_PATH
        ? [process.env.CHROMIUM_PATH]
        : directories.flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)));
    return candidates.find(candidate => existsSync(candidate));
}

export const NEEDS_CHROMIUM = findChromium() ? undefined : 'Chromium is neither on PATH nor at CHROMIUM_PATH';

/** Also takes Playwright's `viewport`, `colorScheme`, `locale`, `permissions`, `reducedMotion` and so on. */
export interface AppOptions extends BrowserContextOptions {
    /** The backend. */
    serverUrl: string;
    /** The route to open. */
    path?: string;
    /** A WAV file that the microphone plays. It grants the permission. */
    microphoneFile?: string;
    /** A .y4m or .mjpeg file that the camera shows. It grants the permission. */
    cameraFile?: string;
}

/** Opens the browser preview in a new Chromium, as a fresh install on a phone-sized screen. The caller closes `browser`. */
export async function launchApp(previewUrl: string, { serverUrl, path = '/', microphoneFile, cameraFile, ...contextOptions }: AppOptions) {
    const args = [LOOPBACK_ONLY_FLAG, '--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required'];
    // A page that was loaded in airplane mode needs `local-network-access` to reach a loopback backend afterwards.
    const permissions = ['clipboard-read', 'clipboard-write', 'local-network-access', ...(contextOptions.permissions ?? [])];
    if (microphoneFile) {
        args.push(`--use-file-for-fake-audio-capture=${microphoneFile}`);
        permissions.push('microphone');
    }
    if (cameraFile) {
        args.push(`--use-file-for-fake-video-capture=${cameraFile}`);
        permissions.push('camera');
    }

    const browser = await chromium.launch({ executablePath: findChromium(), args });
    try {
        const page = await browser.newPage({
            viewport: { width: 390, height: 844 },
            locale: 'en-GB',
            baseURL: previewUrl,
            ...contextOptions,
            permissions,
        });
        await page.addInitScript(`window.testApiUrl = ${JSON.stringify(serverUrl)}`);
        // A development server would reload the page over these sockets when a file changes.
        await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
        page.setDefaultTimeout(120_000);
        await page.goto(path);
        return { browser, page };
    } catch (error) {
        await browser.close();
        throw error;
    }
}

/** In airplane mode the preview's own files still load, as the code of an installed app does. */
export async function setAirplaneMode(page: Page, isEnabled: boolean) {
    const context = page.context();
    const previewFiles = `${new URL(page.url()).origin}/**`;
    if (isEnabled) {
        await context.route(previewFiles, route =>
            route
                .fetch()
                .then(response => route.fulfill({ response }))
                .catch(() => route.abort()),
        );
    }
    await context.setOffline(isEnabled);
    if (!isEnabled) {
        await context.unroute(previewFiles);
    }
}

/** Returns the stored records of a collection, such as `history`, oldest first. */
export async function readRecords(page: Page, collectionName: string) {
    const entries = await page.evaluate<[string, string][]>('Object.entries(localStorage)');
    return entries
        .filter(([key]) => key.startsWith(`${collectionName}/`))
        .sort()
        .map(([, value]) => JSON.parse(value).record);
}

/** Returns the serious and critical findings of axe on the current screen. */
export async function findAccessibilityViolations(page: Page) {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}
