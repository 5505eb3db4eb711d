import { useState } from 'react';
import { Button, Sheet, TextField, useSheet } from '../../../components/ui';
import { formatBearing, parseBearing } from '../../../domain/compass/bearings';
import type { NorthReference } from '../../../domain/compass/localField';
import { useServices } from '../../../hooks/useServices';
import { useCompass, useHeadingDeg } from '../useCompass';

const NORTH_EXPLANATIONS: Record<NorthReference, string> = {
  grid: 'Use the grid bearing straight from your map. Magnetic variation is already allowed for.',
  true: 'Outside Great Britain, bearings are from true north. Magnetic variation is already allowed for.',
  magnetic: 'Until your position is known, bearings are from magnetic north.',
};

export function TargetSheet({ onClose }: { onClose: () => void }) {
  const { setTarget } = useServices().compass;
  const sheet = useSheet(onClose);
  const targetDeg = useCompass((state) => state.targetDeg);
  const northReference = useCompass((state) => state.reading?.northReference);

  async function applyTarget(nextTargetDeg: number | null) {
    if (await sheet.close()) setTarget(nextTargetDeg);
  }

  return (
    <Sheet
      controller={sheet}
      title="Target bearing"
      message={northReference && NORTH_EXPLANATIONS[northReference]}
    >
      <BearingForm initialDeg={targetDeg} onSubmit={applyTarget} />
      <CurrentHeadingButton onSelect={applyTarget} />
      {targetDeg === null ? (
        <Button isCompact label="Cancel" variant="link" onPress={sheet.close} />
      ) : (
        <Button isCompact label="Clear target" variant="link" onPress={() => applyTarget(null)} />
      )}
    </Sheet>
  );
}

type FormProps = { initialDeg: number | null; onSubmit: (bearingDeg: number) => void };

function BearingForm({ initialDeg, onSubmit }: FormProps) {
  const [text, setText] = useState(String(initialDeg ?? ''));
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(nextText: string) {
    setText(nextText);
    setIsInvalid(false);
  }

  function submitText() {
    const bearingDeg = parseBearing(text);
    if (bearingDeg === null) setIsInvalid(true);
    else onSubmit(bearingDeg);
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label="Bearing in degrees"
        placeholder="0 to 359"
        inputMode="numeric"
        value={text}
        error={isInvalid ? 'Enter a whole number from 0 to 359.' : null}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Button label="Set target" onPress={submitText} />
    </>
  );
}

/** Takes a bearing on whatever the phone points at. */
function CurrentHeadingButton({ onSelect }: { onSelect: (headingDeg: number) => void }) {
  const headingDeg = useHeadingDeg();
  const isReliable = useCompass((state) => state.reading?.quality === 'reliable');
  if (headingDeg === null) return null;
  return (
    <Button
      label={isReliable ? `Use my heading, ${formatBearing(headingDeg)}` : 'Use my heading'}
      variant="outline"
      isDisabled={!isReliable}
      onPress={() => onSelect(headingDeg)}
    />
  );
}
