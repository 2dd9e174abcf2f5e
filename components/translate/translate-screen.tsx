import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AdSlot } from '~/components/ads/ad-slot';
import { Screen } from '~/components/layout/screen';
import { OfflinePackOffer } from '~/components/offline-pack/offline-pack-offer';
import { MAX_TEXT_LENGTH } from '~/modules/api/schemas/translate';
import type { SessionInput } from '~/modules/translate-session/session-state';
import { ActionBar } from './action-bar';
import { DirectionBar } from './direction-bar';
import { DirectionSuggestion } from './direction-suggestion';
import { EmptyHint } from './empty-hint';
import { useReopenedTranslation } from './hooks/use-reopened-translation';
import { useSourceBox, type SourceMode } from './hooks/use-source-box';
import { useTranslateSession } from './hooks/use-translate-session';
import { ResultCard } from './result-card';
import { SourceExcerpt } from './source-excerpt';
import { SourceInput } from './source-input';
import { SourceToolbar } from './source-toolbar';
import { StatusCard } from './status-card';
import { TranslateHeader } from './translate-header';

export function TranslateScreen(): ReactNode {
    const { state, actions } = useTranslateSession();
    const { input, status, result, error } = state;
    const sourceBox = useSourceBox(state);
    const scrollViewRef = useRef<ScrollView>(null);
    const isExpanded = sourceBox.mode === 'expanded';

    function showSourceBox(mode: SourceMode): void {
        sourceBox.changeMode(mode);
        scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    }

    function editText(text: string): void {
        if (sourceBox.mode === 'reading' || text === '') {
            sourceBox.changeMode('editing');
        }
        actions.editText(text);
    }

    function submitText(): void {
        showSourceBox('reading');
        actions.submitText();
    }

    function replaceText(text: string, mode: SessionInput['mode']): void {
        showSourceBox('reading');
        actions.replaceText(text, mode);
    }

    useReopenedTranslation(translation => {
        showSourceBox('reading');
        actions.reopenTranslation(translation);
    });

    const sourceToolbar = (
        <SourceToolbar
            text={input.text}
            isTranslating={status === 'pending' || status === 'streaming'}
            isExpanded={isExpanded}
            onToggleExpanded={() => showSourceBox(isExpanded ? 'reading' : 'expanded')}
            onPaste={text => replaceText(text, 'text')}
            onClear={() => editText('')}
        />
    );

    return (
        <Screen hasPanel header={<TranslateHeader />}>
            <DirectionBar source={input.source} onToggle={actions.toggleDirection} onSwap={actions.swapLanguages} />
            {/* The collapsed source box is outside the scroll view, so it stays visible beside any sentence of a long result. */}
            {sourceBox.isCollapsed && (
                <>
                    <SourceExcerpt text={input.text} selectedSegment={sourceBox.selectedSegment} onPress={() => showSourceBox('focused')} />
                    {sourceToolbar}
                </>
            )}
            <ScrollView
                ref={scrollViewRef}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                className="flex-1"
                contentContainerClassName="grow pb-12">
                {!sourceBox.isCollapsed && (
                    <>
                        <SourceInput
                            text={input.text}
                            language={input.source}
                            isExpanded={isExpanded}
                            autoFocus={sourceBox.mode === 'focused'}
                            onChangeText={editText}
                        />
                        {sourceToolbar}
                    </>
                )}
                <View className="grow gap-2.5 px-2 min-[360px]:px-gutter">
                    {status !== 'too-long' && (
                        <DirectionSuggestion text={input.text} source={input.source} onAccept={actions.correctDirection} />
                    )}
                    {result && (
                        <ResultCard
                            result={result}
                            isStale={status === 'pending'}
                            formality={input.formality ?? 'auto'}
                            selectedSegment={sourceBox.selectedSegment}
                            onSelectSegment={sourceBox.toggleSegment}
                            onChangeFormality={actions.changeFormality}
                            onSave={actions.saveResult}
                        />
                    )}
                    {!result && status !== 'empty' && <StatusCard status={status} error={error} onRetry={submitText} />}
                    {status === 'empty' && (
                        <>
                            <OfflinePackOffer />
                            <EmptyHint />
                        </>
                    )}
                </View>
            </ScrollView>
            <ActionBar
                source={input.source}
                isTranslateDisabled={input.text.length > MAX_TEXT_LENGTH}
                onTranslate={submitText}
                onTranscript={text => replaceText(text, 'voice')}
            />
            <AdSlot />
        </Screen>
    );
}
