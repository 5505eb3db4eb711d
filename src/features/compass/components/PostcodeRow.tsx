import { useState } from 'react';
import { Icon, ListGroup, ListRow } from '../../../components/ui';
import type { Position } from '../../../domain/position/position';
import { useServices } from '../../../hooks/useServices';
import type { PostcodeOutcome } from '../../../services/postcodeService';
import { PostcodeSheet } from './PostcodeSheet';

const MAP_PROVIDERS = { ios: 'Apple', android: 'Google' };

export function PostcodeRow({ position }: { position: Position | null }) {
  const { platform, postcode } = useServices();
  const provider = MAP_PROVIDERS[platform.device.os];
  const [sheetState, setSheetState] = useState<{ initialOutcome: PostcodeOutcome | null } | null>(null);

  // A failed precondition replaces the request for consent.
  async function openSheet() {
    setSheetState({ initialOutcome: await postcode.checkPreconditions(position?.fix ?? null) });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title="Nearest postcode"
          subtitle={`Sends your position to ${provider}`}
          leading={<Icon name="mail-outline" size={22} color="accent" />}
          onPress={openSheet}
        />
      </ListGroup>
      {sheetState && (
        <PostcodeSheet
          {...sheetState}
          position={position}
          provider={provider}
          onClose={() => setSheetState(null)}
        />
      )}
    </>
  );
}
