import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { checkIsOnline } from '~/modules/connectivity';
import { createVoiceInput, type VoiceInput } from '~/modules/speech/voice-input';
import { useBackgroundEffect } from './use-background-effect';
import { useServices } from './use-services';
import { getSpeaker } from './use-speaker';
import { useWakeLock } from './use-wake-lock';

/** A recording is discarded when the component unmounts or its screen loses focus, and stopped when the app goes to the background. */
export function useVoiceInput(): VoiceInput {
    const services = useServices();
    const [voiceInput] = useState(() =>
        createVoiceInput({ audio: services.audio, service: services.translation, speaker: getSpeaker(services), checkIsOnline }),
    );
    // Not while starting: Android's permission prompt puts the app in the background.
    const isListening = useStore(voiceInput.store, state => state.status === 'listening');

    useBackgroundEffect(voiceInput.stopRecording, isListening);
    useWakeLock(isListening);
    useFocusEffect(useCallback(() => voiceInput.cancelRecording, [voiceInput]));
    return voiceInput;
}
