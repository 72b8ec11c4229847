import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useAskBeforeUnload } from '../../platform/leaving';
import { Dialog } from '../modals';

/** Leaving the page ends the import, so it asks first. */
export function StopImportGuard() {
  const { dispatch } = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  useAskBeforeUnload(true);
  usePreventRemove(true, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <Dialog
        title="Stop importing?"
        message="The students imported so far are saved. Import the same file again to finish."
        confirmLabel="Stop"
        cancelLabel="Keep importing"
        onConfirm={() => dispatch(leaving)}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
}
