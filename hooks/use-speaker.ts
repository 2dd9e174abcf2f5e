import { useFocusEffect } from 'expo-router';
import { useCallback, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { loadSettings } from '~/db/repositories/settings.repository';
import { DEFAULT_SETTINGS } from '~/db/schemas/settings';
import { hasErrorCode } from '~/modules/api/service-error';
import { checkIsOnline } from '~/modules/connectivity';
import type { Language } from '~/modules/language';
import type { Services } from '~/modules/services';
import { createSpeaker, type Speaker } from '~/modules/speech/speaker';
import { showToast } from '~/modules/toast';
import { memoizeByReference } from '~/utils/memoize-by-reference';
import { useBackgroundEffect } from './use-background-effect';
import { useServices } from './use-services';
import { useWakeLock } from './use-wake-lock';

export interface SpeakOptions {
    /** For speech that the user did not ask for with a tap: there is no notice when the phone is offline or the server has no voices. */
    isAutomatic?: boolean;
}

export interface SpeakerControls {
    /** Stops any other speech. A failure shows a toast. */
    speakText(text: string, lang: Language, options?: SpeakOptions): void;
    /** Stops the speech that this component started. */
    stopSpeaking(): void;
}

export interface ActiveSpeech {
    /** True until the first audio plays. */
    isLoading: boolean;
    stopSpeaking(): void;
}

async function loadSpeechRate(): Promise<number> {
    return (await loadSettings().catch(() => DEFAULT_SETTINGS)).speechRate;
}

/** All components share one instance, so one sound plays at a time. */
export const getSpeaker = memoizeByReference((services: Services): Speaker => {
    const { translation: service, audio } = services;
    return createSpeaker({ audio, service, checkIsOnline, loadSpeechRate });
});

/** The speech stops when the component unmounts, its screen loses focus or the app goes to the background. Both functions are stable. */
export function useSpeaker(): SpeakerControls {
    const { i18n } = useTranslation();
    const speaker = getSpeaker(useServices());
    const ownerId = useId();
    const isSpeaking = useStore(speaker.store, state => state.utterance?.ownerId === ownerId);
    const hasLostFocus = useRef(false);

    const speakText = useCallback(
        (text: string, lang: Language, { isAutomatic = false }: SpeakOptions = {}) => {
            // A translation can finish after its screen has closed.
            if (hasLostFocus.current) {
                return;
            }
            speaker.speakUtterance({ ownerId, text, lang }).catch((error: unknown) => {
                const cause = (['offline', 'preparing', 'unavailable'] as const).find(code => hasErrorCode(error, code)) ?? 'failed';
                if (!isAutomatic || cause === 'failed') {
                    showToast({ message: i18n.t(`speech:speakError.${cause}`) });
                }
            });
        },
        [speaker, ownerId, i18n],
    );

    const stopSpeaking = useCallback(() => {
        if (speaker.store.getState().utterance?.ownerId === ownerId) {
            speaker.stopSpeaking();
        }
    }, [speaker, ownerId]);

    useFocusEffect(
        useCallback(() => {
            hasLostFocus.current = false;
            return () => {
                hasLostFocus.current = true;
                stopSpeaking();
            };
        }, [stopSpeaking]),
    );
    useBackgroundEffect(stopSpeaking, isSpeaking);
    useWakeLock(isSpeaking);

    return { speakText, stopSpeaking };
}

/** Returns the speech of `text` while it is read aloud, whichever component started it. */
export function useActiveSpeech(text: string, lang: Language): ActiveSpeech | undefined {
    const { store, stopSpeaking } = getSpeaker(useServices());
    const isActive = useStore(store, ({ utterance }) => utterance?.text === text && utterance.lang === lang);
    const isLoading = useStore(store, state => isActive && state.isLoading);
    return isActive ? { isLoading, stopSpeaking } : undefined;
}
