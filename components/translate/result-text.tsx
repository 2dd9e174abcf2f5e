import { memo, type ReactNode } from 'react';
import { Text } from '~/components/ui/text';
import type { TranslatedSegment } from '~/modules/api/schemas/translate';
import type { SessionResult } from '~/modules/translate-session/session-state';
import { isLongText } from './text-length';

interface SentenceProps {
    segment: TranslatedSegment;
    isSelected: boolean;
    onSelect?: (segment: TranslatedSegment) => void;
}

const Sentence = memo(function Sentence({ segment, isSelected, onSelect }: SentenceProps): ReactNode {
    const gapLength = segment.result.length - segment.result.trimStart().length;
    return (
        <>
            {segment.index > 0 && segment.result.slice(0, gapLength)}
            <Text
                suppressHighlighting
                onPress={onSelect && (() => onSelect(segment))}
                className={isSelected ? 'bg-highlight' : 'bg-transparent'}>
                {segment.result.trim()}
            </Text>
            {segment.index + 1 < segment.count && segment.result.slice(Math.max(gapLength, segment.result.trimEnd().length))}
        </>
    );
});

interface ResultTextProps {
    result: SessionResult;
    isStale: boolean;
    selectedSegment?: TranslatedSegment;
    onSelectSegment: (segment: TranslatedSegment) => void;
}

export function ResultText({ result: { request, segments }, isStale, selectedSegment, onSelectSegment }: ResultTextProps): ReactNode {
    const isLong = isLongText(request.text);
    // On Android, selectable text does not pass taps to the spans inside it.
    const hasSeveralSentences = segments[0]?.count > 1;
    return (
        <Text
            testID="translation-result"
            aria-busy={isStale}
            accessibilityLanguage={request.target}
            selectable={!hasSeveralSentences}
            size={isLong ? 'lg' : '2xl'}
            weight={isLong ? 'regular' : 'semibold'}
            tone={isStale ? 'muted' : 'default'}>
            {segments.map(segment => (
                <Sentence
                    key={segment.index}
                    segment={segment}
                    isSelected={segment === selectedSegment}
                    onSelect={hasSeveralSentences ? onSelectSegment : undefined}
                />
            ))}
        </Text>
    );
}
