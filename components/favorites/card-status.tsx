import classNames from 'classnames';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/ui/text';
import { i18n } from '~/i18n/i18n';
import { isCardDue, MAX_BOX, type CardState } from '~/modules/flashcards/leitner';

/** Returns, for example, "Box 2 · Due tomorrow". */
export function formatCardStatus(card: CardState, now: Date): string {
    const due = isCardDue(card, now)
        ? i18n.t('favorites:dueNow')
        : i18n.t('favorites:dueInDays', { count: differenceInCalendarDays(card.dueAt, now) });
    return `${i18n.t('favorites:box', { box: card.box })} · ${due}`;
}

/** A meter of the Leitner box, followed by `text`. */
export function CardStatus({ box, text }: { box: number; text: string }): ReactNode {
    return (
        <View className="flex-row items-center gap-0.5">
            {Array.from({ length: MAX_BOX }, (_, index) => (
                <View key={index} className={classNames('h-2.5 w-1 rounded-full', index < box ? 'bg-primary' : 'bg-track')} />
            ))}
            <Text size="sm" tone="muted" className="ml-1.5 shrink">
                {text}
            </Text>
        </View>
    );
}
