import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SpringPressable } from '~/components/ui/spring-pressable';
import { Text } from '~/components/ui/text';
import { useAnnouncement } from '~/hooks/use-announcement';
import type { TranslatedSegment } from '~/modules/api/schemas/translate';

/** How many characters are shown on each side of the selected sentence. */
const CONTEXT_LENGTH = 28;
/** More than three lines hold. */
const PREVIEW_LENGTH = 400;

function collapseWhitespace(text: string): string {
    return text.replace(/\s+/g, ' ');
}

function getTextBefore(text: string, index: number): string {
    const context = collapseWhitespace(text.slice(0, index).trimStart());
    return context.length > CONTEXT_LENGTH ? context.slice(-CONTEXT_LENGTH).replace(/^\S*\s?/, '…') : context;
}

function getTextAfter(text: string, index: number): string {
    const context = collapseWhitespace(text.slice(index).trimEnd());
    return context.length > CONTEXT_LENGTH ? context.slice(0, CONTEXT_LENGTH).replace(/\s?\S*$/, '…') : context;
}

interface SourceExcerptProps {
    text: string;
    selectedSegment?: TranslatedSegment;
    onPress: () => void;
}

/** The collapsed source box: the start of the text, or the source of the selected sentence. */
export function SourceExcerpt({ text, selectedSegment, onPress }: SourceExcerptProps): ReactNode {
    const { t } = useTranslation('translate');
    const sentence = selectedSegment && collapseWhitespace(text.slice(selectedSegment.sourceStart, selectedSegment.sourceEnd));
    useAnnouncement(sentence);

    return (
        <ScrollView key={selectedSegment?.index} alwaysBounceVertical={false} className="max-h-[28%] shrink-0 grow-0">
            <SpringPressable
                accessibilityHint={t('source.editHint')}
                pressedScale={0.99}
                onPress={onPress}
                className="min-h-20 px-gutter py-1">
                {selectedSegment ? (
                    <Text tone="muted">
                        {getTextBefore(text, selectedSegment.sourceStart)}
                        <Text testID="source-sentence" tone="default" className="bg-highlight">
                            {sentence}
                        </Text>
                        {getTextAfter(text, selectedSegment.sourceEnd)}
                    </Text>
                ) : (
                    <Text numberOfLines={3}>{collapseWhitespace(text.trim().slice(0, PREVIEW_LENGTH))}</Text>
                )}
            </SpringPressable>
        </ScrollView>
    );
}
