import { voidingSchema } from '@porchlight/domain';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Banner, Text, TextField } from '../common';
import { FormSheet } from '../modals';

interface VoidSheetProps {
  /** Whatever has been typed as the reason so far. */
  reason: string;
  reopensAssignment: boolean;
  isInMileage: boolean;
  onVoid: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function VoidSheet({
  reason,
  reopensAssignment,
  isInMileage,
  onVoid,
  onClose,
}: VoidSheetProps) {
  const form = useSchemaForm(voidingSchema, { reason }, (valid) => onVoid(valid.reason));
  return (
    <FormSheet title="Void this attempt?" form={form} submitLabel="Void attempt" onClose={onClose}>
      <Text color="muted">
        It stays in the history, crossed out, and no longer counts. This cannot be undone.
      </Text>
      {reopensAssignment && (
        <Banner
          tone="warning"
          message="This is the only successful contact, so the assignment goes back to Assigned."
        />
      )}
      {isInMileage && (
        <Banner
          tone="warning"
          message="It will no longer count in your mileage log. If you did go there, correct it instead."
        />
      )}
      <TextField label="Reason for voiding" multiline {...form.field('reason')} />
    </FormSheet>
  );
}
