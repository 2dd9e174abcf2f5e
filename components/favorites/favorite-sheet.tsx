import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openDictionary } from '~/components/dictionary/open-dictionary';
import { WordWithArticle } from '~/components/dictionary/word-with-article';
import { SpeakButton } from '~/components/speech/speak-button';
import type { AlertDialogProps } from '~/components/ui/alert-dialog';
import { BottomSheet } from '~/components/ui/bottom-sheet';
import { Button } from '~/components/ui/button';
import { IconButton } from '~/components/ui/icon-button';
import { MAX_CONTROL_FONT_SCALE, Text } from '~/components/ui/text';
import { TextField } from '~/components/ui/text-field';
import { updateFavoriteNote } from '~/db/repositories/favorites.repository';
import { ignoreWriteError } from '~/db/storage-error';
import { useCurrentTime } from '~/hooks/use-current-time';
import { formatWithArticle, getFavoriteSides, MAX_NOTE_LENGTH, type Favorite } from '~/modules/favorites/favorite';
import { CardStatus, formatCardStatus } from './card-status';
import { deleteFavoriteWithUndo } from './favorite-actions';

interface FavoriteSheetProps {
    favorite: Favorite;
    onClose: () => void;
}

export function FavoriteSheet({ favorite, onClose }: FavoriteSheetProps): ReactNode {
    const { t } = useTranslation(['favorites', 'common']);
    const now = useCurrentTime();
    const [draft, setDraft] = useState(favorite.note);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const [source, target] = getFavoriteSides(favorite, favorite.lang);
    const note = draft.trim();
    const hasChanges = note !== favorite.note;
    const isTooLong = note.length > MAX_NOTE_LENGTH;
    const discardDialog: AlertDialogProps = {
        isDestructive: true,
        title: t('confirmDiscard.title'),
        message: t('confirmDiscard.message'),
        confirmLabel: t('confirmDiscard.action'),
        cancelLabel: t('confirmDiscard.cancel'),
        onConfirm: onClose,
        onCancel: () => setIsConfirmingDiscard(false),
    };

    function saveNote(): void {
        updateFavoriteNote(favorite.id, note).then(onClose, ignoreWriteError);
    }

    function deleteAndClose(): void {
        onClose();
        void deleteFavoriteWithUndo(favorite);
    }

    function openEntry(): void {
        onClose();
        openDictionary(favorite.word, favorite.lang);
    }

    return (
        <BottomSheet
            title={t('editTitle')}
            onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
            dialog={isConfirmingDiscard ? discardDialog : undefined}
            footer={
                <View className="flex-row flex-wrap gap-2">
                    <Button
                        label={t('common:delete')}
                        variant="neutral"
                        tone="destructive"
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                        className="shrink grow"
                        onPress={deleteAndClose}
                    />
                    <Button
                        label={t('common:save')}
                        disabled={isTooLong}
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                        className="shrink grow"
                        onPress={saveNote}
                    />
                </View>
            }>
            <View className="flex-row items-center gap-2">
                <WordWithArticle word={source.word} article={source.article} size="2xl" className="min-w-0 flex-1" />
                <IconButton icon="book-outline" label={t('openEntry')} disabled={hasChanges} className="-mr-1" onPress={openEntry} />
            </View>
            <View className="flex-row items-center gap-2">
                <Text size="lg" tone="muted" className="min-w-0 flex-1">
                    {formatWithArticle(target)}
                </Text>
                <SpeakButton text={formatWithArticle(target)} lang={target.lang} className="-mr-1" />
            </View>
            <CardStatus
                box={favorite.card.box}
                text={`${formatCardStatus(favorite.card, now)} · ${t('reviewCount', { count: favorite.card.reviews })}`}
            />
            <TextField
                multiline
                label={t('note.label')}
                placeholder={t('note.placeholder')}
                error={isTooLong ? t('note.tooLong', { limit: MAX_NOTE_LENGTH, length: note.length }) : undefined}
                value={draft}
                onChangeText={setDraft}
                className="mt-4"
            />
        </BottomSheet>
    );
}
