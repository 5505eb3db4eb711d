import { IconTile, ListRow } from '../../../components/ui';
import { useRestorePurchases } from '../../../hooks/useRestorePurchases';

export function RestorePurchasesRow() {
  const { isRestoring, restorePurchases } = useRestorePurchases();
  return (
    <ListRow
      title="Restore purchases"
      value={isRestoring ? 'Checking…' : undefined}
      leading={<IconTile icon="refresh" fill="earthFill" />}
      onPress={restorePurchases}
    />
  );
}
