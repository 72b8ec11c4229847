import { useState } from 'react';
import type { OutcomeForm } from '../../hooks/door/useOutcomeForm';
import { Banner, Button } from '../common';
import { DiscardDialog } from '../modals';

export function DraftBanner({
  form: { isRestored, isDraftLost, startOver },
}: {
  form: OutcomeForm;
}) {
  const [asking, setAsking] = useState(false);
  if (isDraftLost) {
    return (
      <Banner tone="warning" message="This device cannot keep a draft. Save before you leave." />
    );
  }
  if (!isRestored) return null;
  return (
    <>
      <Banner
        tone="accent"
        message="Your draft is back."
        action={<Button small look="link" label="Start over" onPress={() => setAsking(true)} />}
      />
      {asking && <DiscardDialog onConfirm={startOver} onClose={() => setAsking(false)} />}
    </>
  );
}
