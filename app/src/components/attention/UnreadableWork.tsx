import { useState } from 'react';
import { useClient } from '../../hooks/useClient';
import { Banner, Box, Button } from '../common';
import { Dialog } from '../modals';
import { NOTICE_COLUMN } from './NoticeCard';

export function UnreadableWork() {
  const client = useClient();
  const [isAsking, setAsking] = useState(false);
  return (
    <Box className={NOTICE_COLUMN}>
      <Banner
        tone="warning"
        title="Some changes may not have been sent"
        message="This device can’t read what it stored earlier. Check your latest visits, and enter again any that are missing."
        action={<Button small look="link" label="Dismiss" onPress={() => setAsking(true)} />}
      />
      {isAsking && (
        <Dialog
          destructive
          title="Discard what can’t be read?"
          message="Porchlight will stop trying to recover it."
          confirmLabel="Discard"
          onConfirm={client.discardUnreadable}
          onClose={() => setAsking(false)}
        />
      )}
    </Box>
  );
}
