import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from './Dialog';

/** On a form's page: asks before Back throws typed text away. Saving leaves without a question. */
export function LeaveGuard({ form }: { form: { dirty: boolean; isSaving?: () => boolean } }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(form.dirty, ({ data: { action } }) =>
    form.isSaving?.() ? navigation.dispatch(action) : setLeaving(action),
  );
  if (!leaving) return null;
  return (
    <DiscardDialog
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
