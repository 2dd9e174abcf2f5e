import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ClearHistoryDialog } from '~/components/history/clear-history-dialog';
import { Screen } from '~/components/layout/screen';
import { OfflinePackSection } from '~/components/offline-pack/offline-pack-section';
import { ListRow } from '~/components/ui/list-row';
import { SwitchRow } from '~/components/ui/switch-row';
import { historyCollection } from '~/db/repositories/history.repository';
import { settingsSchema } from '~/db/schemas/settings';
import { useCollection } from '~/hooks/use-collection';
import { useSettings } from '~/hooks/use-settings';
import { ChoiceRow } from './choice-row';
import { Section } from './section';
import { SpeechRateRow } from './speech-rate-row';

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation(['settings', 'common']);
    const { settings, changeSettings } = useSettings();
    const history = useCollection(historyCollection);
    const [isConfirmingClear, setIsConfirmingClear] = useState(false);

    return (
        <Screen title={t('title')}>
            <ScrollView contentContainerClassName="gap-5 px-3.5 pb-8">
                <OfflinePackSection />
                <Section title={t('section.translation')}>
                    <ChoiceRow
                        icon="swap-horizontal-outline"
                        label={t('defaultDirection')}
                        options={[
                            { value: 'en-nl', label: 'EN → NL', accessibilityLabel: t('common:direction.en-nl') },
                            { value: 'nl-en', label: 'NL → EN', accessibilityLabel: t('common:direction.nl-en') },
                        ]}
                        value={settings.defaultDirection}
                        onChange={defaultDirection => changeSettings({ defaultDirection })}
                    />
                </Section>
                <Section title={t('section.speech')}>
                    <SpeechRateRow rate={settings.speechRate} onChange={speechRate => changeSettings({ speechRate })} />
                    <SwitchRow
                        icon="volume-medium-outline"
                        title={t('autoSpeak')}
                        subtitle={t('autoSpeakHint')}
                        value={settings.autoSpeak}
                        onChange={autoSpeak => changeSettings({ autoSpeak })}
                    />
                </Section>
                <Section title={t('section.display')}>
                    <ChoiceRow
                        icon="contrast-outline"
                        label={t('appearance')}
                        options={settingsSchema.shape.appearance.options.map(value => ({ value, label: t(value) }))}
                        value={settings.appearance}
                        onChange={appearance => changeSettings({ appearance })}
                    />
                    <ChoiceRow
                        icon="language-outline"
                        label={t('interfaceLanguage')}
                        options={[
                            { value: 'system', label: t('system') },
                            { value: 'en', label: 'EN', accessibilityLabel: 'EN, English' },
                            { value: 'nl', label: 'NL', accessibilityLabel: 'NL, Nederlands' },
                        ]}
                        value={settings.interfaceLanguage}
                        onChange={interfaceLanguage => changeSettings({ interfaceLanguage })}
                    />
                </Section>
                <Section title={t('section.general')}>
                    <ListRow
                        isDestructive
                        icon="trash-outline"
                        title={t('clearHistory')}
                        subtitle={history.status === 'ready' ? t('historySize', { count: history.records.length }) : undefined}
                        trailing={null}
                        onPress={() => setIsConfirmingClear(true)}
                    />
                    <ListRow
                        icon="information-circle-outline"
                        title={t('about')}
                        subtitle={t('aboutHint')}
                        onPress={() => router.navigate('/about')}
                    />
                </Section>
            </ScrollView>
            {isConfirmingClear && <ClearHistoryDialog onClose={() => setIsConfirmingClear(false)} />}
        </Screen>
    );
}
