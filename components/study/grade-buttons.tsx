import classNames from 'classnames';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import { getNextIntervalDays, GRADES, type CardState, type Grade } from '~/modules/flashcards/leitner';

const GRADE_STYLES = {
    again: { surface: 'bg-card', tone: 'destructive', impact: ImpactFeedbackStyle.Heavy },
    good: { surface: 'bg-primary-fill', tone: 'white', impact: ImpactFeedbackStyle.Medium },
    easy: { surface: 'bg-card', tone: 'primary', impact: ImpactFeedbackStyle.Light },
} as const;

interface GradeButtonsProps {
    card: CardState;
    onGrade: (grade: Grade) => void;
}

export function GradeButtons({ card, onGrade }: GradeButtonsProps): ReactNode {
    const { t } = useTranslation('study');

    function pressGrade(grade: Grade): void {
        void impactAsync(GRADE_STYLES[grade].impact);
        onGrade(grade);
    }

    return (
        <View className="mt-2 flex-row flex-wrap gap-2">
            {GRADES.map(grade => {
                const { surface, tone } = GRADE_STYLES[grade];
                const interval = t('interval', { count: getNextIntervalDays(card, grade) });
                return (
                    <SpringPressable
                        key={grade}
                        aria-label={`${t(`grade.${grade}`)}, ${interval}`}
                        onPress={() => pressGrade(grade)}
                        containerClassName="grow"
                        className={classNames('min-w-[88px] items-center rounded-[32px] px-2 py-2', surface)}>
                        <Text size="lg" weight="semibold" tone={tone} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                            {t(`grade.${grade}`)}
                        </Text>
                        <Text size="sm" tone={tone} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="-mt-0.5">
                            {interval}
                        </Text>
                    </SpringPressable>
                );
            })}
        </View>
    );
}
