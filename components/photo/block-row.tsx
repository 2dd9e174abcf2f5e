import classNames from 'classnames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { SpeakButton } from '~/components/speech/speak-button';
import { Button } from '~/components/ui/button';
import { CopyButton } from '~/components/ui/copy-button';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { MAX_CONTROL_FONT_SCALE, NO_BREAK_SPACE, Text } from '~/components/ui/text';
import type { JobBlock } from '~/modules/image-jobs/image-job';
import type { Language } from '~/modules/language';

const MAX_PROMINENT_LENGTH = 120;

interface BlockRowProps extends Pick<ViewProps, 'onLayout'> {
    block: JobBlock;
    sourceLang: Language;
    /** The number of the block's mark on the photo. */
    number: number | undefined;
    isSelected: boolean;
    onPress: () => void;
    onCorrect: () => void;
}

/** Prevents a line break between a currency symbol and its amount. */
function joinPrices(text: string): string {
    return text.replace(/([€£$]) (?=\d)/g, `$1${NO_BREAK_SPACE}`);
}

export function BlockRow({
    block: { text, translation },
    sourceLang,
    number,
    isSelected,
    onPress,
    onCorrect,
    onLayout,
}: BlockRowProps): ReactNode {
    const { t } = useTranslation('camera');
    const isProminent = text.length <= MAX_PROMINENT_LENGTH;
    return (
        <View onLayout={onLayout} className={classNames('-mx-2.5 rounded-[20px]', isSelected ? 'bg-accent' : 'bg-card')}>
            <SpringPressable
                aria-expanded={isSelected}
                pressedScale={0.99}
                onPress={onPress}
                className="flex-row items-start gap-3 px-3 py-2.5">
                {number !== undefined && (
                    <View
                        className={classNames(
                            'mt-0.5 min-h-6 min-w-6 items-center justify-center rounded-full px-1',
                            isSelected ? 'bg-primary-fill' : 'bg-fill',
                        )}>
                        <Text
                            size="sm"
                            weight="semibold"
                            tone={isSelected ? 'white' : 'default'}
                            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                            {number}
                        </Text>
                    </View>
                )}
                <View className="flex-1">
                    {translation !== null && (
                        <Text size={isProminent && number === undefined ? '2xl' : 'lg'} weight={isProminent ? 'semibold' : 'regular'}>
                            {joinPrices(translation)}
                        </Text>
                    )}
                    <Text tone="muted">{joinPrices(text)}</Text>
                </View>
            </SpringPressable>
            {isSelected && (
                <View className="flex-row items-center pb-2 pl-3 pr-2">
                    <View className="flex-1 items-start">
                        <Button
                            label={t('correct.shortAction')}
                            aria-label={t('correct.action')}
                            icon="create-outline"
                            variant="card"
                            size="md"
                            className="max-w-full"
                            onPress={onCorrect}
                        />
                    </View>
                    {/* A traveler wants to hear how the sign or the dish is pronounced. */}
                    <SpeakButton text={text} lang={sourceLang} variant="card" />
                    {number !== undefined && <CopyButton text={translation ?? text} variant="card" />}
                </View>
            )}
        </View>
    );
}
