import classNames from 'classnames';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { LEVEL_HISTORY_LENGTH, type VoiceInput } from '~/modules/speech/voice-input';
import { useColors, type ColorName } from '~/theme/use-colors';

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 28;

interface LevelMeterProps {
    voiceInput: VoiceInput;
    color: ColorName;
    barCount?: number;
    className?: string;
}

/** The loudness of the recording as bars that move to the left. With reduced motion, the bars keep their size and only fade. */
export function LevelMeter({ voiceInput, color, barCount = LEVEL_HISTORY_LENGTH, className }: LevelMeterProps): ReactNode {
    const backgroundColor = useColors()[color];
    const isMotionReduced = useReducedMotion();
    const levels = useStore(voiceInput.store, state => state.levels);

    return (
        <View aria-hidden className={classNames('h-7 flex-row-reverse items-center gap-[3px] overflow-hidden', className)}>
            {Array.from({ length: barCount }, (_, index) => {
                const level = levels[isMotionReduced ? 0 : index] ?? 0;
                const height = isMotionReduced ? MAX_BAR_HEIGHT / 2 : Math.max(level * MAX_BAR_HEIGHT, BAR_WIDTH);
                const opacity = 0.35 + 0.65 * level;
                return <View key={index} style={{ width: BAR_WIDTH, height, borderRadius: BAR_WIDTH / 2, backgroundColor, opacity }} />;
            })}
        </View>
    );
}
