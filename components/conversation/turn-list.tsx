import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '~/components/ui/button';
import type { Language } from '~/modules/language';
import { useScrollToLatest } from './hooks/use-scroll-to-latest';
import type { DisplayedTurn } from './hooks/use-turns';
import { TurnBubble } from './turn-bubble';

/** Both halves render every visible turn, so a long conversation shows its turns in pages. */
export const PAGE_SIZE = 20;

interface TurnListProps {
    lang: Language;
    turns: DisplayedTurn[];
    /** Shown after the turns while either half records. */
    liveBubbles: ReactElement[];
    onCorrect: (turn: DisplayedTurn) => void;
    onRetry: (turn: DisplayedTurn) => void;
}

/** What the reader has done to look back. It holds until the list has another latest item. */
interface BrowsingState {
    latestItemId?: string;
    selectedTurnId?: string;
    visibleCount: number;
}

/** The latest or the tapped bubble has the buttons for replay and correction. */
export function TurnList({ lang, turns, liveBubbles, onCorrect, onRetry }: TurnListProps): ReactNode {
    const { t } = useTranslation('conversation', { lng: lang });
    const latestItemId = liveBubbles.length > 0 ? 'live' : turns.at(-1)?.id;
    const [lastBrowsing, setBrowsing] = useState<BrowsingState>();
    const browsing = lastBrowsing?.latestItemId === latestItemId ? lastBrowsing : undefined;
    const { selectedTurnId, visibleCount = PAGE_SIZE } = browsing ?? {};
    const latestItemAnchor = liveBubbles.length > 0 ? 'end' : 'start';
    const { scrollViewProps, measureLatestItem } = useScrollToLatest(browsing ? 'none' : latestItemAnchor);

    return (
        <ScrollView
            {...scrollViewProps}
            keyboardShouldPersistTaps="always"
            className="flex-1"
            contentContainerClassName="grow justify-end gap-2 px-3.5 pb-2 pt-3.5">
            {turns.length > visibleCount && (
                <Button
                    label={t('showEarlier')}
                    variant="plain"
                    size="sm"
                    onPress={() => setBrowsing({ latestItemId, visibleCount: visibleCount + PAGE_SIZE })}
                />
            )}
            {turns.slice(-visibleCount).map(turn => (
                <View key={turn.id} onLayout={turn === turns.at(-1) ? measureLatestItem : undefined}>
                    <TurnBubble
                        turn={turn}
                        readerLanguage={lang}
                        hasActions={turn.id === (selectedTurnId ?? latestItemId)}
                        isExpanded={turn.id === selectedTurnId}
                        onPress={() =>
                            setBrowsing({ latestItemId, visibleCount, selectedTurnId: turn.id === selectedTurnId ? undefined : turn.id })
                        }
                        onCorrect={() => onCorrect(turn)}
                        onRetry={() => onRetry(turn)}
                    />
                </View>
            ))}
            {liveBubbles}
        </ScrollView>
    );
}
