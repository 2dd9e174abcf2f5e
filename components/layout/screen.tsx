import classNames from 'classnames';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from './screen-header';

interface ScreenProps {
    /** Shows the standard header, with a back button. */
    title?: string;
    headerRight?: ReactNode;
    /** Replaces the back button's default action. */
    onBack?: () => void;
    /** Shown on the screen's ground, below the standard header and above the panel. */
    header?: ReactNode;
    /** Puts `children` on a card-colored panel with rounded top corners. */
    hasPanel?: boolean;
    children: ReactNode;
}

/** Keeps `children` inside the safe area and above the keyboard. It adds no padding and does not scroll. */
export function Screen({ title, headerRight, onBack, header, hasPanel = false, children }: ScreenProps): ReactNode {
    const insets = useSafeAreaInsets();
    return (
        <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
            {/* The negative offset lets the keyboard cover the bottom inset, which would otherwise be a gap above it. */}
            <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
                {title !== undefined && <ScreenHeader title={title} right={headerRight} onBack={onBack} />}
                {header}
                <View
                    className={classNames('flex-1', hasPanel && 'overflow-hidden rounded-t-card bg-card')}
                    style={{ paddingBottom: insets.bottom }}>
                    <View className="flex-1">{children}</View>
                </View>
            </KeyboardAvoidingView>
        </View>
    );
}
