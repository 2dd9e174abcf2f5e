import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '~/components/ui/icon';
import { ListRow } from '~/components/ui/list-row';
import { SegmentedControl } from '~/components/ui/segmented-control';

type ChoiceRowProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & { icon: IconName };

export function ChoiceRow<Value extends string>({ icon, ...controlProps }: ChoiceRowProps<Value>): ReactNode {
    return (
        <View className="pb-2.5">
            <ListRow icon={icon} title={controlProps.label} />
            <SegmentedControl className="-mt-2" {...controlProps} />
        </View>
    );
}
