import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { Language } from '~/modules/language';
import { renderApp, type RenderOptions } from './render-app';

const LABELS = {
    en: { half: 'English', talk: 'Hold to talk', type: 'Type a message', field: 'Message in English', send: 'Send' },
    nl: { half: 'Nederlands', talk: 'Ingedrukt houden', type: 'Typ een bericht', field: 'Bericht in het Nederlands', send: 'Versturen' },
};

function findHalf(lang: Language) {
    return screen.getAllByLabelText(LABELS[lang].half).find(element => element.props.role === 'region')!;
}

export const withinHalf = (lang: Language) => within(findHalf(lang));
export const getRotation = (lang: Language) => StyleSheet.flatten(findHalf(lang).props.style).transform[0].rotate;
export const getTalkButton = (lang: Language) => screen.getByRole('button', { name: LABELS[lang].talk });
export const getTextField = (lang: Language) => screen.getByLabelText(LABELS[lang].field);

/** Opens the Conversation screen, and returns the actions of its two users. */
export async function renderConversation(options: RenderOptions = {}) {
    const { services, user, getPathname } = await renderApp({ url: '/conversation', ...options });
    const pressButton = (name: string | RegExp, lang?: Language) =>
        user.press((lang ? withinHalf(lang) : screen).getByRole('button', { name }));
    const releaseTalkButton = (lang: Language) => act(async () => fireEvent(getTalkButton(lang), 'pressOut'));

    async function startTalking(lang: Language, text: string) {
        services.translation.transcript = text;
        await act(async () => void fireEvent(getTalkButton(lang), 'pressIn'));
        await act(async () => services.audio.emitAudio(1));
    }

    async function sayText(lang: Language, text: string) {
        await startTalking(lang, text);
        await releaseTalkButton(lang);
    }

    async function startTyping(lang: Language, text: string) {
        await pressButton(LABELS[lang].type);
        await user.paste(getTextField(lang), text);
    }

    async function sendText(lang: Language, text: string) {
        await startTyping(lang, text);
        await pressButton(LABELS[lang].send);
    }

    return { ...services, user, getPathname, pressButton, startTalking, releaseTalkButton, sayText, startTyping, sendText };
}
