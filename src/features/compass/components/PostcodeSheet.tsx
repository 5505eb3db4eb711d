import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Figure, HeroCard, Notice, Sheet, useSheet } from '../../../components/ui';
import type { Position } from '../../../domain/position/position';
import { formatFixWarning } from '../../../domain/position/positionText';
import { useServices } from '../../../hooks/useServices';
import type { PostcodeOutcome } from '../../../services/postcodeService';

const FAILURE_NOTICES = {
  offline: {
    icon: 'cloud-offline',
    title: 'Needs a connection.',
    message: 'GPS and the compass still work.',
  },
  noPosition: { title: 'No position yet.', message: 'Try again once GPS has found you.' },
  notFound: { title: 'No postcode nearby.', message: 'Give your position instead.' },
  timedOut: { title: 'That took too long.', message: 'The signal may be too weak here.' },
  failed: { title: 'The lookup didn’t work.', message: 'Try again, or give your position instead.' },
} as const;

type Props = {
  position: Position | null;
  provider: string;
  initialOutcome: PostcodeOutcome | null;
  onClose: () => void;
};

/** Asks for consent each time it opens. Nothing is sent before the walker presses its button. */
export function PostcodeSheet({ position, provider, initialOutcome, onClose }: Props) {
  const sheet = useSheet(onClose);
  return (
    <Sheet
      controller={sheet}
      title="Nearest postcode"
      message={`This sends your position to your phone’s map provider, ${provider}. It doesn’t go to Fellmark.`}
    >
      <PostcodeLookup position={position} initialOutcome={initialOutcome} />
      <Button label="Close" variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}

function PostcodeLookup({ position, initialOutcome }: Pick<Props, 'position' | 'initialOutcome'>) {
  const { findNearestPostcode } = useServices().postcode;
  const [outcome, setOutcome] = useState(initialOutcome);
  const [isPending, setIsPending] = useState(false);
  /** The warning for the fix that was sent, which a later fix must not clear. */
  const [fixWarning, setFixWarning] = useState<string | null>(null);

  async function lookUpPostcode() {
    setIsPending(true);
    setFixWarning(position && formatFixWarning(position));
    setOutcome(await findNearestPostcode(position?.fix ?? null));
    setIsPending(false);
  }

  if (isPending) return <Button isBusy label="Looking up…" onPress={lookUpPostcode} />;
  if (outcome === null) return <Button label="Send my position" onPress={lookUpPostcode} />;
  if (outcome.status !== 'found') {
    return (
      <>
        <Notice {...FAILURE_NOTICES[outcome.status]} />
        <Button label="Try again" onPress={lookUpPostcode} />
      </>
    );
  }
  return (
    <>
      <HeroCard aria-live="polite" style={styles.result}>
        {outcome.locality !== null && <AppText variant="label">{outcome.locality}</AppText>}
        <Figure selectable value={outcome.postcode} size="large" />
        <AppText variant="secondary">
          In the hills it can be a long way off. Give rescuers your position too.
        </AppText>
      </HeroCard>
      {fixWarning !== null && (
        <Notice title={fixWarning} message="This may not be the nearest to where you are." />
      )}
    </>
  );
}

const styles = StyleSheet.create({ result: { gap: 4 } });
