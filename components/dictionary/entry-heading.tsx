import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SpeakButton } from '~/components/speech/speak-button';
import { Text } from '~/components/ui/text';
import type { DictionaryEntry } from '~/modules/api/schemas/dictionary';
import { getDirection } from '~/modules/language';
import { DisplayWord } from './display-word';
import { formatForms } from './format-forms';

export function EntryHeading({ entry }: { entry: DictionaryEntry }): ReactNode {
    const { t } = useTranslation();
    const { headword, lang, ipa, senses } = entry;
    // "weer" is first of all the adverb "again", although "het weer" exists.
    const article = senses[0].partOfSpeech === 'noun' ? entry.article : undefined;
    const forms = formatForms(entry.forms);

    return (
        <View className="pb-1 pl-2 pr-3.5">
            <DisplayWord role="heading" word={headword} article={article} />
            <View className="flex-row items-center gap-2">
                <View className="flex-1">
                    <Text tone="muted">{[ipa, t(`direction.${getDirection(lang)}`)].filter(Boolean).join(' · ')}</Text>
                    {forms.length > 0 && (
                        <Text size="sm" tone="muted">
                            {forms.join(' · ')}
                        </Text>
                    )}
                </View>
                <SpeakButton text={headword} lang={lang} variant="card" />
            </View>
        </View>
    );
}
