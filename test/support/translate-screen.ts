import { jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { historyCollection } from '~/db/repositories/history.repository';
import type { TranslateResponse } from '~/modules/api/schemas/translate';
import type { TranslateOptions } from '~/modules/api/translation-service';
import { TYPING_DELAY_MS } from '~/modules/translate-session/translate-session';
import { advanceTime, renderApp, type RenderOptions } from './render-app';

interface PendingRequest extends Required<TranslateOptions> {
    resolve(response: TranslateResponse): void;
    reject(error: Error): void;
}

export function getSourceInput() {
    return screen.getByLabelText('Text to translate');
}

export function queryResult() {
    return screen.queryByTestId('translation-result');
}

/** Changes the text and pauses for long enough to start its translation. */
export async function enterText(text: string) {
    fireEvent.changeText(getSourceInput(), text);
    await advanceTime(TYPING_DELAY_MS);
}

export async function readHistoryTexts() {
    return (await historyCollection.loadRecords()).map(item => item.sourceText);
}

export async function renderTranslateScreen(options?: RenderOptions) {
    const app = await renderApp(options);
    const translateSpy = jest.spyOn(app.services.translation, 'translate');

    async function pressControl(name: string | RegExp, role: 'button' | 'radio' | 'link' = 'button') {
        await app.user.press(screen.getByRole(role, { name }));
        await advanceTime(0);
    }

    /** Leaves the later requests unanswered, and returns the list that collects them. */
    function holdRequests() {
        const requests: PendingRequest[] = [];
        translateSpy.mockImplementation(
            (_, options) => new Promise((resolve, reject) => requests.push({ ...options, resolve, reject } as PendingRequest)),
        );
        return requests;
    }

    return { ...app, translateSpy, pressControl, holdRequests };
}
