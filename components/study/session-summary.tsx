import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { navigateBack } from '~/components/layout/navigate-back';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { MAX_CONTROL_FONT_SCALE, Text, type Tone } from '~/components/ui/text';
import { useAnnouncement } from '~/hooks/use-announcement';
import { GRADES, type Grade } from '~/modules/flashcards/leitner';

const GRADE_TONES: Record<Grade, Tone> = { again: 'destructive', good: 'default', easy: 'primary' };

interface SessionSummaryProps {
    grades: Grade[];
    /** The cards that are due after this session. */
    dueCount: number;
    onContinue: () => void;
}

export function SessionSummary({ grades, dueCount, onContinue }: SessionSummaryProps): ReactNode {
    const { t } = useTranslation(['study', 'common']);
    useAnnouncement(t('summary.title'));

    return (
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-2 px-3.5 pb-4 pt-2">
            <Card className="mb-2 grow justify-center">
                <View className="mb-4 h-[72px] w-[72px] items-center justify-center self-center rounded-card bg-accent">
                    <Icon name="trophy-outline" size={34} color="primary-text" />
                </View>
                <Text role="heading" size="2xl" weight="semibold" className="text-center">
                    {t('summary.title')}
                </Text>
                <Text tone="muted" className="text-center">
                    {t('summary.message', { count: grades.length })}
                </Text>
                <View className="mt-6 flex-row flex-wrap gap-2">
                    {GRADES.map(grade => {
                        const count = grades.filter(answer => answer === grade).length;
                        return (
                            <View
                                key={grade}
                                accessible
                                role="group"
                                aria-label={`${t(`grade.${grade}`)}: ${count}`}
                                className="min-w-[76px] grow items-center rounded-[18px] bg-fill px-2 py-3">
                                <Text
                                    size="display"
                                    weight="semibold"
                                    tone={GRADE_TONES[grade]}
                                    maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                                    {count}
                                </Text>
                                <Text size="sm" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                                    {t(`grade.${grade}`)}
                                </Text>
                            </View>
                        );
                    })}
                </View>
            </Card>
            {dueCount > 0 && <Button label={t('summary.continue', { count: dueCount })} size="xl" onPress={onContinue} />}
            <Button label={t('common:done')} size="xl" variant={dueCount > 0 ? 'card' : 'primary'} onPress={navigateBack} />
        </ScrollView>
    );
}
