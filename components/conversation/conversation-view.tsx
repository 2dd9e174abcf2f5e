import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Side, Turn } from '~/db/schemas/conversation';
import { useIsOnline } from '~/hooks/use-connectivity';
import { useVoiceInput } from '~/hooks/use-voice-input';
import { getOtherLanguage, languageSchema, type Language } from '~/modules/language';
import { ConversationHalf } from './conversation-half';
import { ConversationToolbar } from './conversation-toolbar';
import type { ComposerState } from './hooks/use-composer';
import { useTurns } from './hooks/use-turns';
import { UnsentTextGuard } from './unsent-text-guard';

interface ConversationViewProps {
    conversationId: string;
    /** Undefined until the first turn is stored. */
    storedTurns?: readonly Turn[];
    composer: ComposerState;
}

/** A reopened conversation has its sides as they were. In a new one, the phone's owner is at the bottom. */
function getInitialBottomLanguage(lastTurn: Turn | undefined, interfaceLanguage: Language): Language {
    if (!lastTurn) {
        return interfaceLanguage;
    }
    return lastTurn.side === 'bottom' ? lastTurn.lang : getOtherLanguage(lastTurn.lang);
}

export function ConversationView({ conversationId, storedTurns, composer }: ConversationViewProps): ReactNode {
    const { i18n } = useTranslation();
    const isOnline = useIsOnline();
    const conversation = useTurns(conversationId, storedTurns);
    const voiceInputs = { en: useVoiceInput(), nl: useVoiceInput() };
    const [bottomLanguage, setBottomLanguage] = useState(() =>
        getInitialBottomLanguage(storedTurns?.at(-1), languageSchema.parse(i18n.language)),
    );
    const [prefersTyping, setPrefersTyping] = useState(false);
    const hasUnsentText = Boolean(composer.drafts.en || composer.drafts.nl) || conversation.turns.some(turn => turn.error !== undefined);

    function renderHalf(side: Side, lang: Language): ReactNode {
        // Above the keyboard there is room for one half only.
        if (composer.target && composer.target.lang !== lang) {
            return null;
        }
        return (
            <ConversationHalf
                key={lang}
                side={side}
                lang={lang}
                inputMode={isOnline && !prefersTyping ? 'voice' : 'keyboard'}
                conversation={conversation}
                composer={composer}
                voiceInput={voiceInputs[lang]}
                otherVoiceInput={voiceInputs[getOtherLanguage(lang)]}
            />
        );
    }

    return (
        <View className="flex-1 px-3 py-2">
            {renderHalf('top', getOtherLanguage(bottomLanguage))}
            {!composer.target && (
                <ConversationToolbar
                    prefersTyping={prefersTyping}
                    onChangePrefersTyping={setPrefersTyping}
                    onSwapSides={() => setBottomLanguage(getOtherLanguage)}
                />
            )}
            {renderHalf('bottom', bottomLanguage)}
            <UnsentTextGuard hasUnsentText={hasUnsentText} composer={composer} />
        </View>
    );
}
