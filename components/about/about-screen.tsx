import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Screen } from '~/components/layout/screen';
import { Section } from '~/components/settings/section';
import { Icon } from '~/components/ui/icon';
import { ListRow } from '~/components/ui/list-row';
import { NO_BREAK_SPACE, Text } from '~/components/ui/text';
import { showToast } from '~/modules/toast';
import { DATA_CREDITS, MODEL_CREDITS, type Credit } from './credits';

const PRIVACY_TOPICS = [
    { name: 'text', icon: 'text-outline' },
    { name: 'media', icon: 'mic-outline' },
    { name: 'server', icon: 'shield-checkmark-outline' },
    { name: 'device', icon: 'phone-portrait-outline' },
] as const;

function CreditRow({ credit }: { credit: Credit }): ReactNode {
    const { t } = useTranslation('about');
    return (
        <ListRow
            role="link"
            title={t(`purpose.${credit.purpose}`)}
            subtitle={`${credit.source} · ${credit.license.replaceAll(' ', NO_BREAK_SPACE)}`}
            trailing={<Icon name="open-outline" size={18} color="muted" />}
            onPress={() => openURL(credit.url).catch(() => showToast({ message: t('linkFailed') }))}
        />
    );
}

export function AboutScreen(): ReactNode {
    const { t } = useTranslation('about');
    return (
        <Screen title={t('title')}>
            <ScrollView contentContainerClassName="gap-5 px-3.5 pb-8">
                <View className="items-center px-gutter pt-2">
                    <Image
                        accessibilityLabel=""
                        source={require('~/assets/images/logo.png')}
                        style={{ width: 72, height: 72, borderRadius: 22 }}
                    />
                    <Text size="2xl" weight="semibold" className="mt-3">
                        Pontje
                    </Text>
                    <Text selectable size="sm" tone="muted">
                        {t('version', { version: Constants.expoConfig?.version })}
                    </Text>
                    <Text tone="muted" className="mt-2 text-center">
                        {t('tagline')}
                    </Text>
                </View>
                <Section title={t('privacy.title')}>
                    {PRIVACY_TOPICS.map(({ name, icon }) => (
                        <ListRow key={name} icon={icon} title={t(`privacy.${name}.title`)} subtitle={t(`privacy.${name}.message`)} />
                    ))}
                </Section>
                <Section title={t('models')}>
                    {MODEL_CREDITS.map(credit => (
                        <CreditRow key={credit.purpose} credit={credit} />
                    ))}
                </Section>
                <Section title={t('data')}>
                    {DATA_CREDITS.map(credit => (
                        <CreditRow key={credit.purpose} credit={credit} />
                    ))}
                </Section>
            </ScrollView>
        </Screen>
    );
}
