import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bounds } from '../../../domain/drawing/bounds';
import type { Coordinate } from '../../../domain/geo/coordinate';
import { useUnits } from '../../../hooks/useUnits';
import type { MapCamera, Maps, MapViewProps } from '../../../platform/maps';
import { SPACING } from '../../../theme/layout';
import { PALETTES } from '../../../theme/palettes';
import { ThemeContext } from '../../../theme/ThemeContext';
import { IconButton } from '../../ui';

type Props = Omit<MapViewProps, 'camera' | 'casingColor' | 'distanceUnit' | 'onGesture'> & {
  maps: Maps;
  isStyleLoaded: boolean;
  bounds: Bounds | null;
  walkerPosition?: Coordinate | null;
};

/** Keeps the button clear of the map's attribution. */
const RECENTER_BUTTON_OFFSET = 52;

/** The platform's map. It follows the walker, or else fits `bounds`, until the user moves it. */
export function TiledMap({ maps: { MapView }, isStyleLoaded, bounds, walkerPosition, ...mapProps }: Props) {
  const { distanceUnit } = useUnits();
  const [isMovedByUser, setIsMovedByUser] = useState(false);
  const camera: MapCamera | null = walkerPosition
    ? { type: 'follow', center: walkerPosition }
    : bounds && { type: 'fit', bounds };

  // A map that reloads has lost the position that the user moved it to.
  if (isMovedByUser && !isStyleLoaded) setIsMovedByUser(false);

  return (
    <>
      <ThemeContext value="light">
        <MapView
          {...mapProps}
          camera={isMovedByUser ? null : camera}
          casingColor={PALETTES.light.card}
          distanceUnit={distanceUnit}
          onGesture={() => setIsMovedByUser(true)}
        />
      </ThemeContext>
      {isMovedByUser && camera && (
        <View style={[styles.recenterButton, { bottom: mapProps.insets.bottom + RECENTER_BUTTON_OFFSET }]}>
          <IconButton
            icon={walkerPosition ? 'locate' : 'scan-outline'}
            accessibilityLabel="Re-centre the map"
            onPress={() => setIsMovedByUser(false)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ recenterButton: { position: 'absolute', right: SPACING.gutter } });
