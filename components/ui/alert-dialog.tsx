import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from './button';
import { Overlay, OverlayLayer } from './overlay';
import { Text } from './text';

export interface AlertDialogProps {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
}

/** Asks for confirmation. Mount the dialog to open it. Above a sheet, use the sheet's `dialog` instead. */
export function AlertDialog(props: AlertDialogProps): ReactNode {
    return (
        <Overlay label={props.title} onClose={props.onCancel}>
            <AlertDialogLayer {...props} />
        </Overlay>
    );
}

export function AlertDialogLayer({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = false,
    onConfirm,
    onCancel,
}: AlertDialogProps): ReactNode {
    const { t } = useTranslation();
    return (
        <OverlayLayer position="center" onClose={onCancel}>
            <View className="mb-12 w-[86%] max-w-sm shrink self-center rounded-card border-hairline border-separator bg-card p-5">
                <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-1.5">
                    <Text role="heading" size="xl" weight="semibold">
                        {title}
                    </Text>
                    <Text tone="muted">{message}</Text>
                </ScrollView>
                <View className="mt-5 flex-row flex-wrap gap-2">
                    <Button label={cancelLabel ?? t('cancel')} variant="neutral" className="shrink grow" onPress={onCancel} />
                    <Button
                        label={confirmLabel}
                        variant={isDestructive ? 'neutral' : 'primary'}
                        tone={isDestructive ? 'destructive' : 'white'}
                        className="shrink grow"
                        onPress={onConfirm}
                    />
                </View>
            </View>
        </OverlayLayer>
    );
}
