import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SpeakButton } from '~/components/speech/speak-button';
import { ListRow } from '~/components/ui/list-row';
import { Text } from '~/components/ui/text';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '~/modules/api/schemas/speech';
import { useColors } from '~/theme/use-colors';

const STEPS_PER_UNIT = 10;
const SAMPLE_SENTENCE = 'Het pontje vertrekt zo.';

interface SpeechRateRowProps {
    rate: number;
    onChange: (rate: number) => void;
}

export function SpeechRateRow({ rate, onChange }: SpeechRateRowProps): ReactNode {
    const { t } = useTranslation('settings');
    const colors = useColors();
    // The slider is uncontrolled: a stored rate that arrives during a drag would move the thumb back.
    const [initialRate] = useState(rate);
    const rateText = t('speechRateValue', { rate });

    return (
        <View className="pb-3.5">
            <ListRow icon="speedometer-outline" title={t('speechRate')} trailing={<Text tone="muted">{rateText}</Text>} />
            <View className="-mt-2 flex-row items-center gap-3">
                <Slider
                    aria-label={t('speechRate')}
                    aria-valuetext={rateText}
                    minimumValue={MIN_SPEECH_RATE}
                    maximumValue={MAX_SPEECH_RATE}
                    step={1 / STEPS_PER_UNIT}
                    value={initialRate}
                    // A screen reader's adjustments do not fire onSlidingComplete on Android.
                    onValueChange={value => onChange(Math.round(value * STEPS_PER_UNIT) / STEPS_PER_UNIT)}
                    tapToSeek
                    minimumTrackTintColor={colors.primary}
                    maximumTrackTintColor={colors.track}
                    thumbTintColor={colors.primary}
                    style={{ flex: 1, height: 44 }}
                />
                <SpeakButton text={SAMPLE_SENTENCE} lang="nl" className="-mr-1" />
            </View>
            <Text size="sm" tone="muted">
                {t('voiceNote')}
            </Text>
        </View>
    );
}
