import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '~/components/ui/card';
import { Separator } from '~/components/ui/separator';
import { Text } from '~/components/ui/text';

interface SectionProps {
    title: string;
    children: ReactNode;
}

/** A titled card with a separator between its rows. */
export function Section({ title, children }: SectionProps): ReactNode {
    return (
        <View className="gap-1.5">
            <Text role="heading" size="sm" weight="medium" tone="muted" className="px-gutter">
                {title}
            </Text>
            <Card hasRows>
                {Children.toArray(children).map((row, index) => (
                    <Fragment key={index}>
                        {index > 0 && <Separator />}
                        {row}
                    </Fragment>
                ))}
            </Card>
        </View>
    );
}
