import { countOf } from '@porchlight/domain';
import { useState } from 'react';
import { Banner, Button } from '../common';
import { Dialog } from '../modals';

interface SignOutButtonProps {
  pendingCount: number;
  onSignOut: () => Promise<void>;
}

export function SignOutButton({ pendingCount, onSignOut }: SignOutButtonProps) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        look="danger"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title="Sign out?"
          message="Student records will be removed from this device. You will need a connection to sign in again."
          confirmLabel="Sign out"
          destructive
          onConfirm={onSignOut}
          onClose={() => setAsking(false)}
        >
          {pendingCount > 0 && (
            <Banner
              tone="warning"
              title={`${countOf(pendingCount, 'change has', 'changes have')} not been sent`}
              message="Unsent work stays on this device. It is sent only when you sign in here again."
            />
          )}
        </Dialog>
      )}
    </>
  );
}
