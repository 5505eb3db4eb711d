import { useEffect, useState } from 'react';
import { Notice } from '../../../components/ui';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useServices } from '../../../hooks/useServices';

/** Offers the camera prompt in advance, so that it does not first appear during an emergency. */
export function TorchAccessNotice() {
  const { torch } = useServices().platform;
  const isScreenVisible = useIsScreenVisible();
  const [canPrompt, setCanPrompt] = useState(false);

  useEffect(() => {
    if (!isScreenVisible) return;
    Promise.all([torch.hasTorch(), torch.getAccess()]).then(
      ([hasTorch, access]) => setCanPrompt(hasTorch && access === 'undetermined'),
      () => setCanPrompt(false),
    );
  }, [isScreenVisible, torch]);

  async function requestAccess() {
    // The distress signal asks again, and reports a camera failure itself.
    await torch.requestAccess().catch(() => undefined);
    setCanPrompt(false);
  }

  if (!canPrompt) return null;
  return (
    <Notice
      tone="accent"
      icon="flashlight"
      title="Get the torch ready"
      message="Flashing it needs camera access. No pictures are taken."
      action={{ label: 'Allow', onPress: requestAccess }}
    />
  );
}
