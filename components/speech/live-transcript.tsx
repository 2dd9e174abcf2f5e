import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Text } from '~/components/ui/text';
import { useFontScale } from '~/components/ui/use-font-scale';
import type { Language } from '~/modules/language';

/** Five lines at a font scale of 1. */
const HEIGHT = 150;

interface LiveTranscriptProps {
    transcript: string;
    lang: Language;
    placeholder: string;
}

/** The transcript at a fixed height, so that the sheet does not move while the user speaks. It follows the end of a long one. */
export function LiveTranscript({ transcript, lang, placeholder }: LiveTranscriptProps): ReactNode {
    const fontScale = useFontScale();
    const scrollView = useRef<ScrollView>(null);
    return (
        <ScrollView
            ref={scrollView}
            nestedScrollEnabled
            tabIndex={0}
            style={{ height: HEIGHT * fontScale }}
            onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}>
            <Text size="2xl" tone={transcript ? 'default' : 'muted'} accessibilityLanguage={transcript ? lang : undefined}>
                {transcript || placeholder}
            </Text>
        </ScrollView>
    );
}
