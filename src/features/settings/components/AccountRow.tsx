import { useStore } from 'zustand';
import { IconTile, ListRow } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';

export function AccountRow() {
  const navigation = useRootNavigation();
  const { status, email } = useStore(useServices().account.store);
  const isSignedOut = status === 'ready' && email === null;
  return (
    <ListRow
      title={isSignedOut ? 'Sign in to claim access' : 'Account'}
      subtitle={email ?? undefined}
      leading={<IconTile icon="mail" fill="earthFill" />}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
