import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { RouteMap } from '../../components/shared/map/RouteMap';
import { AppText, Button, IconButton, Notice, StackScreen, TextField } from '../../components/ui';
import type { Coordinate } from '../../domain/geo/coordinate';
import { isInGreatBritain } from '../../domain/geo/greatBritain';
import { parsePosition } from '../../domain/geo/parsePosition';
import { formatCoordinate } from '../../domain/position/positionText';
import { usePosition } from '../../hooks/usePosition';
import { useServices } from '../../hooks/useServices';
import { RADII } from '../../theme/layout';
import type { RootScreenProps } from '../../types/navigation';
import { UnsavedChangesGuard } from './components/UnsavedChangesGuard';

/** Sets the destination of the editor's draft, from typed text or a tap on the map. */
export function PlanMapPinScreen({ navigation, route }: RootScreenProps<'PlanMapPin'>) {
  const { draftKey } = route.params;
  const { plans } = useServices();
  const draft = useStore(plans.store, (state) => state.drafts[draftKey]);
  const { position } = usePosition();
  const [coordinate, setCoordinate] = useState(draft?.destinationCoordinate ?? null);
  const [initialText] = useState(coordinate ? formatCoordinate(coordinate) : '');
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [isApplied, setIsApplied] = useState(false);

  // Navigates in an effect, after the render that disables UnsavedChangesGuard.
  useEffect(() => {
    if (isApplied) navigation.goBack();
  }, [isApplied, navigation]);

  function changeText(nextText: string) {
    const parseResult = parsePosition(nextText);
    if (parseResult.isValid) setCoordinate(parseResult.coordinate);
    setText(nextText);
    setError(null);
  }

  function selectCoordinate(nextCoordinate: Coordinate) {
    Keyboard.dismiss();
    setCoordinate(nextCoordinate);
    setText(formatCoordinate(nextCoordinate));
    setError(null);
  }

  function applyCoordinate(destinationCoordinate: Coordinate | null) {
    if (draft) plans.setDraft(draftKey, { ...draft, destinationCoordinate });
    setIsApplied(true);
  }

  function submitCoordinate() {
    const parseResult = parsePosition(text);
    if (parseResult.isValid) applyCoordinate(coordinate);
    else setError(parseResult.message);
  }

  const removeButton = (
    <IconButton icon="trash-outline" accessibilityLabel="Remove pin" onPress={() => applyCoordinate(null)} />
  );
  return (
    <StackScreen
      title="Map pin"
      action={draft?.destinationCoordinate && removeButton}
      footer={<Button label="Use this pin" onPress={submitCoordinate} />}
    >
      <TextField
        label="Grid reference or degrees"
        placeholder="For example, NY 342 151"
        icon="location-outline"
        value={text}
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeText}
      />
      <RouteMap
        pins={coordinate ? [{ ...coordinate, id: 'destination', type: 'destination' }] : undefined}
        // The camera follows `walkerPosition`, which would move it away from the pin.
        walkerPosition={coordinate ? null : position?.fix}
        onPressCoordinate={selectCoordinate}
        style={styles.map}
      />
      {coordinate && !isInGreatBritain(coordinate) && (
        <Notice message="That’s outside Great Britain. Latitude comes first, and west needs a minus sign." />
      )}
      <AppText variant="secondary" align="center">
        {coordinate || position
          ? 'Type a position, or tap the map.'
          : 'Type a position to see it on the map.'}
      </AppText>
      <UnsavedChangesGuard isEnabled={text !== initialText && !isApplied} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, minHeight: 200, borderRadius: RADII.card } });
