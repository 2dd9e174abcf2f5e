import classNames from 'classnames';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const VARIANT_CLASSES = { card: 'bg-card', accent: 'bg-accent', neutral: 'bg-fill' };

interface CardProps extends ViewProps {
    variant?: keyof typeof VARIANT_CLASSES;
    /** Reduces the vertical padding, for a card of rows that have their own. */
    hasRows?: boolean;
}

export function Card({ variant = 'card', hasRows = false, className, ...props }: CardProps): ReactNode {
    return (
        <View
            className={classNames('rounded-card px-gutter', hasRows ? 'py-1' : 'py-gutter', VARIANT_CLASSES[variant], className)}
            {...props}
        />
    );
}
