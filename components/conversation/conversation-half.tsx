import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Side } from '~/db/schemas/conversation';
import type { Language } from '~/modules/language';
import type { VoiceInput } from '~/modules/speech/voice-input';
import { Composer, ComposerHeader } from './composer';
import { ComposerButton } from './composer-button';
import { HalfEmptyState } from './half-empty-state';
import { HoldToTalkButton } from './hold-to-talk-button';
import type { ComposerState } from './hooks/use-composer';
import type { DisplayedTurn, Turns } from './hooks/use-turns';
import { LanguageBadge } from './language-badge';
import { OtherLiveBubble, OwnLiveBubble } from './live-bubble';
import { TurnList } from './turn-list';
import { VoiceNotice } from './voice-notice';

interface ConversationHalfProps {
    side: Side;
    lang: Language;
    inputMode: 'voice' | 'keyboard';
    conversation: Turns;
    composer: ComposerState;
    voiceInput: VoiceInput;
    otherVoiceInput: VoiceInput;
}

/** One person's panel, wholly in `lang`. The top one faces the person opposite, except while it is typing. */
export function ConversationHalf({
    side,
    lang,
    inputMode,
    conversation,
    composer,
    voiceInput,
    otherVoiceInput,
}: ConversationHalfProps): ReactNode {
    const { t } = useTranslation('common', { lng: lang });
    const isRecording = useStore(voiceInput.store, state => state.status !== 'idle');
    const isOtherRecording = useStore(otherVoiceInput.store, state => state.status !== 'idle');
    const isTyping = composer.target !== undefined;
    const correctedTurn = composer.target?.correctedTurn;
    // The other person has nothing to read in a turn that failed.
    const turns = conversation.turns.filter(turn => turn.lang === lang || turn.error === undefined);
    const liveBubbles = [
        ...(isOtherRecording ? [<OtherLiveBubble key="other" lang={lang} />] : []),
        ...(isRecording ? [<OwnLiveBubble key="own" lang={lang} voiceInput={voiceInput} />] : []),
    ];

    function startTyping(turn?: DisplayedTurn): void {
        voiceInput.dismissError();
        composer.openComposer({ lang, correctedTurn: turn });
    }

    function addTurn(text: string): void {
        conversation.addTurn(side, lang, text);
    }

    function submitTypedText(text: string): void {
        composer.resetComposer();
        if (correctedTurn) {
            conversation.reviseTurn(correctedTurn, text);
        } else {
            addTurn(text);
        }
    }

    return (
        <View
            role="region"
            aria-label={t(`language.${lang}`)}
            className="flex-1 overflow-hidden rounded-card bg-card"
            style={{ transform: [{ rotate: side === 'top' && !isTyping ? '180deg' : '0deg' }] }}>
            {isTyping && <ComposerHeader lang={lang} isCorrection={correctedTurn !== undefined} onClose={composer.closeComposer} />}
            {turns.length > 0 || liveBubbles.length > 0 || isTyping ? (
                <TurnList
                    lang={lang}
                    turns={turns}
                    liveBubbles={liveBubbles}
                    onCorrect={startTyping}
                    onRetry={turn => conversation.reviseTurn(turn, turn.original)}
                />
            ) : (
                <HalfEmptyState lang={lang} inputMode={inputMode} />
            )}
            <VoiceNotice lang={lang} voiceInput={voiceInput} onKeepTranscript={addTurn} />
            <View className="flex-row items-end gap-2 px-3.5 pb-3.5 pt-2">
                {!isTyping && <LanguageBadge lang={lang} />}
                {isTyping && <Composer lang={lang} text={composer.text} onChangeText={composer.changeText} onSubmit={submitTypedText} />}
                {!isTyping && inputMode === 'keyboard' && (
                    <ComposerButton lang={lang} draft={composer.drafts[lang]} onPress={() => startTyping()} />
                )}
                {!isTyping && inputMode === 'voice' && (
                    <HoldToTalkButton lang={lang} voiceInput={voiceInput} otherVoiceInput={otherVoiceInput} onTranscript={addTurn} />
                )}
            </View>
        </View>
    );
}
