import { use, useState, type ReactNode } from 'react';
import { useAskBeforeUnload } from '../../platform/leaving';
import { Banner, Button } from '../common';
import { DiscardDialog } from './Dialog';
import { IsPageOnTop, type OverlayProps } from './Overlay';
import { Sheet } from './Sheet';

interface FormSheetProps extends OverlayProps {
  form: {
    dirty: boolean;
    busy: boolean;
    isSaving?: () => boolean;
    failure?: string;
    submit: () => Promise<void>;
  };
  submitLabel: string;
  /** In place of the form's own message, when a failure needs more than words. */
  failure?: ReactNode;
  disabledBecause?: string | null;
}

/** A sheet around a `useSchemaForm`. It asks before it throws typed text away. */
export function FormSheet({
  title,
  form,
  submitLabel,
  failure,
  disabledBecause,
  onClose,
  children,
}: FormSheetProps) {
  const [asking, setAsking] = useState(false);
  useAskBeforeUnload(form.dirty);
  // Shown again together with its dialog, the sheet would count as the one on top.
  if (!use(IsPageOnTop) && asking) setAsking(false);

  function dismiss() {
    // What is being sent can no longer be discarded.
    if (form.isSaving?.()) return;
    if (form.dirty) setAsking(true);
    else onClose();
  }
  return (
    <Sheet
      title={title}
      busy={form.busy}
      onClose={dismiss}
      footer={
        <>
          {failure ?? <Banner message={form.failure} />}
          <Button
            label={submitLabel}
            busy={form.busy}
            disabledBecause={disabledBecause}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      {asking && <DiscardDialog onConfirm={onClose} onClose={() => setAsking(false)} />}
    </Sheet>
  );
}
