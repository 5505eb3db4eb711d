import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { describeWalk } from '../../../domain/walks/formatWalk';
import type { Walk } from '../../../domain/walks/walk';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUnits } from '../../../hooks/useUnits';
import { Touchable } from '../../ui';

type Props = { walk: Walk; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A button that opens Walk detail. */
export function WalkLink({ walk, ...touchableProps }: Props) {
  const navigation = useRootNavigation();
  const units = useUnits();
  return (
    <Touchable
      accessibilityLabel={describeWalk(walk, units)}
      onPress={() => navigation.navigate('WalkDetail', { walkId: walk.id })}
      {...touchableProps}
    />
  );
}
