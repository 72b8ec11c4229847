import { stopAddressSchema, toReaddress, visitIdsOf, type Door } from '@porchlight/domain';
import { useRouteEditor } from '../../hooks/routes/useRouteEditor';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { TextField } from '../common';
import { FormSheet } from '../modals';

export function StopAddressSheet({ door, onClose }: { door: Door; onClose: () => void }) {
  const edit = useRouteEditor(door[0].routeId);
  const form = useSchemaForm(
    stopAddressSchema,
    { address: door[0].address ?? '' },
    async ({ address }) => {
      await edit((route) => toReaddress(route, visitIdsOf(door), address || null));
      onClose();
    },
  );
  return (
    <FormSheet title="Use another address" form={form} submitLabel="Save" onClose={onClose}>
      <TextField
        label="Address"
        hint="For this stop only. Leave it empty to go to the student’s own address."
        autoComplete="off"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('address')}
      />
    </FormSheet>
  );
}
