import { useEffect, useState } from 'react';
import { Banner, Button } from '../components/common';
import type { watchForReleases } from '../platform/releases';

export function ReleaseBanner({ watch }: { watch: typeof watchForReleases }) {
  const [release, setRelease] = useState<{ install: () => void }>();
  useEffect(() => watch((install) => setRelease({ install })), [watch]);
  if (!release) return null;
  return (
    <Banner
      tone="accent"
      message="A new version of Porchlight is ready."
      action={<Button small look="link" label="Reload" onPress={release.install} />}
    />
  );
}
