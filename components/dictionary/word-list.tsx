import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '~/components/ui/icon';
import { Separator } from '~/components/ui/separator';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import type { Suggestion } from '~/modules/api/schemas/dictionary';

const ROW_CLASSES = 'flex-row items-center gap-2 py-2.5';

interface WordListProps<T extends Suggestion> {
    title: string;
    /** Shown at the end of the title's row. */
    action?: ReactNode;
    words: readonly T[];
    /** A word that is not a link, because it would open the current screen again. */
    currentWord?: string;
    onSelect: (word: T) => void;
}

function WordRow({ item, onPress }: { item: Suggestion; onPress?: () => void }): ReactNode {
    const text = (
        <Text size="lg" weight="medium" className="w-0 grow">
            {item.word}
            <Text size="base" weight="regular" tone="muted">{`  ${item.translation}`}</Text>
        </Text>
    );
    if (!onPress) {
        return <View className={ROW_CLASSES}>{text}</View>;
    }
    return (
        <SpringPressable
            role="link"
            aria-label={`${item.word}, ${item.translation}`}
            pressedScale={0.99}
            onPress={onPress}
            className={ROW_CLASSES}>
            {text}
            <Icon name="chevron-forward" size={16} color="muted" />
        </SpringPressable>
    );
}

/** A titled list of words with their translations. Renders nothing without words. */
export function WordList<T extends Suggestion>({ title, action, words, currentWord, onSelect }: WordListProps<T>): ReactNode {
    if (words.length === 0) {
        return null;
    }
    return (
        <View>
            <View className="min-h-9 flex-row items-center justify-between pt-2">
                <Text role="heading" size="sm" weight="medium" tone="muted" className="shrink">
                    {title}
                </Text>
                {action}
            </View>
            {words.map((item, index) => (
                <View key={index}>
                    {index > 0 && <Separator />}
                    <WordRow item={item} onPress={item.word === currentWord ? undefined : () => onSelect(item)} />
                </View>
            ))}
        </View>
    );
}
