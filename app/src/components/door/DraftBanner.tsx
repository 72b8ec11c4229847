import { useState } from 'react';
import type { OutcomeForm } from '../../hooks/door/useOutcomeForm';
import { Banner, Button } from '../common';
import { DiscardDialog } from '../modals';

export function DraftBanner({ form: { draftState, startOver } }: { form: OutcomeForm }) {
  const [asking, setAsking] = useState(false);
  if (draftState === null) return null;
  if (draftState === 'unstored') {
    return (
      <Banner tone="warning" message="This device cannot keep a draft. Save before you leave." />
    );
  }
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
