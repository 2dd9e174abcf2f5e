import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** The pill that holds a screen's main actions. */
export function FloatingBar({ children }: PropsWithChildren): ReactNode {
    return (
        <View
            className="flex-row items-center gap-2 rounded-[32px] border border-separator bg-card p-2"
            style={{ boxShadow: '0 4px 20px rgba(0, 0, 0, 0.1)' }}>
            {children}
        </View>
    );
}
