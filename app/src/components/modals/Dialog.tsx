import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { messageOf } from '../../hooks/useSchemaForm';
import { NOTICEABLE_MS, useSingleFlight } from '../../hooks/useSingleFlight';
import { Banner, Box, Button, Text } from '../common';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The dialog closes when this succeeds, and shows why when it fails. */
  onConfirm: () => unknown;
  /** Whether closing stops an `onConfirm` that is under way. Otherwise the dialog waits for it. */
  stoppable?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  stoppable,
  onClose,
  children,
}: DialogProps) {
  const [failure, setFailure] = useState<string>();
  async function confirmAndClose() {
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setFailure(messageOf(error));
    }
  }
  const confirming = useSingleFlight(confirmAndClose, { busyAfterMs: NOTICEABLE_MS });
  const cancel = () => (stoppable || !confirming.isUnderWay()) && onClose();
  return (
    <Overlay title={title} onClose={cancel} className="justify-center bg-black/70 px-6 pb-6">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="w-full max-w-[340px] grow-0 rounded-2xl bg-card"
        contentContainerClassName="gap-3 p-6"
      >
        <Text variant="dialog" heading={2}>
          {title}
        </Text>
        <Text color="muted">{message}</Text>
        {children}
        <Banner message={failure} />
        <Box className="mt-2 flex-row flex-wrap justify-end gap-3">
          <Button
            small
            look="secondary"
            label={cancelLabel}
            disabled={confirming.busy && !stoppable}
            onPress={cancel}
          />
          <Button
            small
            look={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={confirming.run}
          />
        </Box>
      </ScrollView>
    </Overlay>
  );
}

export function DiscardDialog(props: Pick<DialogProps, 'onConfirm' | 'onClose'>) {
  return (
    <Dialog
      title="Discard what you entered?"
      message="It has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      {...props}
    />
  );
}
