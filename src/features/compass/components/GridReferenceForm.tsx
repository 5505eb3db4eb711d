import { useState } from 'react';
import { AppText, Button, TextField } from '../../../components/ui';
import type { Waypoint } from '../../../domain/compass/waypoints';
import { parsePosition } from '../../../domain/geo/parsePosition';

type Props = { text: string; onChangeText: (text: string) => void; onSubmit: (waypoint: Waypoint) => void };

export function GridReferenceForm({ text, onChangeText, onSubmit }: Props) {
  const [error, setError] = useState<string | null>(null);

  function changeText(nextText: string) {
    onChangeText(nextText);
    setError(null);
  }

  function submitText() {
    const result = parsePosition(text);
    if (result.isValid) onSubmit({ ...result.coordinate, id: 'typed', type: 'typed', text });
    else setError(result.message);
  }

  return (
    <>
      <AppText color="textSecondary">
        The compass points to the middle of the square, so use six figures or more.
      </AppText>
      <TextField
        autoFocus
        label="Grid reference or degrees"
        placeholder="NY 342 151"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Button label="Set target" onPress={submitText} />
    </>
  );
}
