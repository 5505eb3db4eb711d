import { useState } from 'react';
import { AppText, Button, TextField } from '../../../components/ui';
import { formatBearing, parseBearing } from '../../../domain/compass/bearings';
import type { NorthReference } from '../../../domain/compass/localField';
import { useCompass, useHeadingDeg } from '../useCompass';

const NORTH_EXPLANATIONS: Record<NorthReference, string> = {
  grid: 'Use the grid bearing straight from your map. Magnetic variation is already allowed for.',
  true: 'Outside Great Britain, bearings are from true north. Magnetic variation is already allowed for.',
  magnetic: 'Until your position is known, bearings are from magnetic north.',
};

type Props = { text: string; onChangeText: (text: string) => void; onSubmit: (bearingDeg: number) => void };

export function BearingForm({ text, onChangeText, onSubmit }: Props) {
  const northReference = useCompass((state) => state.reading?.northReference);
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(nextText: string) {
    onChangeText(nextText);
    setIsInvalid(false);
  }

  function submitText() {
    const bearingDeg = parseBearing(text);
    if (bearingDeg === null) setIsInvalid(true);
    else onSubmit(bearingDeg);
  }

  return (
    <>
      {northReference && <AppText color="textSecondary">{NORTH_EXPLANATIONS[northReference]}</AppText>}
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
      <CurrentHeadingButton onSelect={onSubmit} />
    </>
  );
}

/** Selects the current heading. A separate component, so that a heading change does not render the form. */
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
