import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { VoiceSheet } from '~/components/speech/voice-sheet';
import { Button } from '~/components/ui/button';
import { FloatingBar } from '~/components/ui/floating-bar';
import { IconButton } from '~/components/ui/icon-button';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import { useIsOnline } from '~/hooks/use-connectivity';
import type { Language } from '~/modules/language';

interface ActionBarProps {
    source: Language;
    isTranslateDisabled: boolean;
    onTranslate: () => void;
    onTranscript: (text: string) => void;
}

/** The floating bar. Its upper half overlaps the content above it. */
export function ActionBar({ source, isTranslateDisabled, onTranslate, onTranscript }: ActionBarProps): ReactNode {
    const { t } = useTranslation(['translate', 'speech']);
    const isOnline = useIsOnline();
    const isKeyboardVisible = useKeyboardState(state => state.isVisible);
    const [isVoiceSheetOpen, setIsVoiceSheetOpen] = useState(false);
    const offlineMessage = isOnline ? undefined : t('speech:voiceError.offline.message');

    function openVoiceSheet(): void {
        Keyboard.dismiss();
        setIsVoiceSheetOpen(true);
    }

    return (
        <View className="-mt-8 gap-1.5 px-2 pb-2.5 min-[360px]:px-gutter">
            <FloatingBar>
                <IconButton icon="camera-outline" label={t('camera')} shape="round" onPress={() => router.navigate('/camera')} />
                <IconButton
                    icon={isOnline ? 'mic-outline' : 'mic-off-outline'}
                    label={t('speech:voiceInput')}
                    accessibilityHint={offlineMessage}
                    shape="round"
                    disabled={!isOnline}
                    onPress={openVoiceSheet}
                />
                <Button label={t('translate')} size="xl" className="flex-1" disabled={isTranslateDisabled} onPress={onTranslate} />
            </FloatingBar>
            {offlineMessage !== undefined && !isKeyboardVisible && (
                <Text size="sm" tone="muted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="text-center">
                    {offlineMessage}
                </Text>
            )}
            {isVoiceSheetOpen && <VoiceSheet lang={source} onTranscript={onTranscript} onClose={() => setIsVoiceSheetOpen(false)} />}
        </View>
    );
}
