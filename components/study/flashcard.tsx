import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DisplayWord } from '~/components/dictionary/display-word';
import { SpeakButton } from '~/components/speech/speak-button';
import { Text } from '~/components/ui/text';
import { useAnnouncement } from '~/hooks/use-announcement';
import { formatWithArticle, getFavoriteSides, type Favorite } from '~/modules/favorites/favorite';
import type { Language } from '~/modules/language';
import { CardFace } from './card-face';

interface FlashcardProps {
    favorite: Favorite;
    frontLanguage: Language;
}

export function Flashcard({ favorite, frontLanguage }: FlashcardProps): ReactNode {
    const { t } = useTranslation('study');
    const [isFlipped, setIsFlipped] = useState(false);
    const [front, back] = getFavoriteSides(favorite, frontLanguage);

    useAnnouncement(isFlipped ? formatWithArticle(back) : front.word);

    function flipCard(): void {
        void selectionAsync();
        setIsFlipped(!isFlipped);
    }

    return (
        <View className="min-h-72 grow">
            <CardFace isVisible={!isFlipped} hiddenDegrees={180} onPress={flipCard}>
                <DisplayWord word={front.word} className="text-center" />
                <Text size="sm" tone="muted" className="text-center">
                    {t('flipHint')}
                </Text>
            </CardFace>
            <CardFace
                isVisible={isFlipped}
                hiddenDegrees={-180}
                onPress={flipCard}
                footer={<SpeakButton text={formatWithArticle(back)} lang={back.lang} />}>
                <Text size="lg" tone="muted" className="text-center">
                    {formatWithArticle(front)}
                </Text>
                <DisplayWord word={back.word} article={back.article} className="text-center" />
                {favorite.example && (
                    <View className="mt-2">
                        <Text className="text-center">{back.example}</Text>
                        <Text tone="muted" className="text-center">
                            {front.example}
                        </Text>
                    </View>
                )}
                {favorite.note !== '' && (
                    <View className="mt-2 max-w-full self-center rounded-2xl bg-accent px-3.5 py-2">
                        <Text size="sm">{favorite.note}</Text>
                    </View>
                )}
            </CardFace>
        </View>
    );
}
