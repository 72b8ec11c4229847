import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useAskBeforeUnload } from '../../platform/leaving';
import { DiscardDialog } from './Dialog';

interface GuardedForm {
  dirty: boolean;
  isSaving?: () => boolean;
  leaveOnceSaved?: (leave: () => void) => void;
}

interface LeaveGuardProps {
  form: GuardedForm;
  Question?: typeof DiscardDialog;
}

/**
 * On a form's page: asks before Back throws typed text away. During a save it waits instead, and
 * stays if that fails.
 */
export function LeaveGuard({ form, Question = DiscardDialog }: LeaveGuardProps) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  useAskBeforeUnload(form.dirty);
  usePreventRemove(form.dirty, ({ data: { action } }) => {
    if (form.isSaving?.()) form.leaveOnceSaved?.(() => navigation.dispatch(action));
    else setLeaving(action);
  });
  if (!leaving) return null;
  return (
    <Question
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
