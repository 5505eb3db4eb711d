import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { Button } from '../../ui';

export function BackToWalkButton() {
  const navigation = useRootNavigation();
  return <Button label="Back to walk" icon="chevron-up" onPress={() => navigation.navigate('Tracking')} />;
}
