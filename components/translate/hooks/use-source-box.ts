import useMemoizedFn from 'ahooks/lib/useMemoizedFn';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import type { TranslatedSegment } from '~/modules/api/schemas/translate';
import type { SessionState } from '~/modules/translate-session/session-state';
import { isLongText } from '../text-length';

/** `reading` collapses a long text. `focused` is `editing` for an input that opens the keyboard when it mounts. */
export type SourceMode = 'editing' | 'focused' | 'expanded' | 'reading';

export interface SourceBox {
    mode: SourceMode;
    /** Whether an excerpt is shown instead of the input. */
    isCollapsed: boolean;
    /** The sentence of the current result whose source the excerpt shows. */
    selectedSegment?: TranslatedSegment;
    changeMode(mode: SourceMode): void;
    toggleSegment(segment: TranslatedSegment): void;
}

export function useSourceBox({ input, status, result }: SessionState): SourceBox {
    const [mode, setMode] = useState<SourceMode>('editing');
    const [tappedSegment, setTappedSegment] = useState<TranslatedSegment>();
    const selectedSegment = status === 'pending' ? undefined : result?.segments.find(segment => segment === tappedSegment);
    const isCollapsible = isLongText(input.text) && status !== 'too-long';

    function changeMode(nextMode: SourceMode): void {
        if (nextMode === 'reading' || nextMode === 'expanded') {
            Keyboard.dismiss();
        }
        setMode(nextMode);
        setTappedSegment(undefined);
    }

    const toggleSegment = useMemoizedFn((segment: TranslatedSegment) => {
        changeMode('reading');
        setTappedSegment(segment === selectedSegment ? undefined : segment);
    });

    useEffect(() => {
        const subscription = KeyboardEvents.addListener('keyboardDidHide', () =>
            setMode(current => (current === 'expanded' ? current : 'reading')),
        );
        return () => subscription.remove();
    }, []);

    return {
        mode,
        isCollapsed: selectedSegment !== undefined || (mode === 'reading' && isCollapsible),
        selectedSegment,
        changeMode,
        toggleSegment,
    };
}
