import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useAskBeforeUnload } from '../../platform/leaving';
import { DiscardDialog } from './Dialog';

interface GuardedForm {
  dirty: boolean;
  leaveOnceSaved?: (leave: () => void) => boolean;
}

/**
 * On a form's page: asks before Back throws typed text away. During a save it waits instead, and
 * stays if that fails.
 */
export function LeaveGuard({ form }: { form: GuardedForm }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  useAskBeforeUnload(form.dirty);
  usePreventRemove(form.dirty, ({ data: { action } }) => {
    const isSaving = form.leaveOnceSaved?.(() => navigation.dispatch(action));
    if (!isSaving) setLeaving(action);
  });
  if (!leaving) return null;
  return (
    <DiscardDialog
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
