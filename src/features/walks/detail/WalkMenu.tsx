import { useState } from 'react';
import { ConfirmSheet, IconButton, type MenuItem, MenuSheet, showToast } from '../../../components/ui';
import type { Walk } from '../../../domain/walks/walk';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import { useGpxExportItem } from '../gpx/useGpxExportItem';

/** The "more" button of Walk detail, with its menu. */
export function WalkMenu({ walk, onRename }: { walk: Walk; onRename: () => void }) {
  const navigation = useRootNavigation();
  const { walks } = useServices();
  const exportItem = useGpxExportItem(walk);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function deleteWalk() {
    // Navigating first prevents this screen from rendering its missing-walk state.
    navigation.goBack();
    walks.deleteWalk(walk.id).then(
      () => showToast({ message: 'Walk deleted' }),
      () => showToast({ tone: 'error', message: 'That walk couldn’t be deleted. Try again.' }),
    );
  }

  const items: MenuItem[] = [
    { title: 'Rename', icon: 'pencil-outline', onSelect: onRename },
    exportItem,
    {
      title: 'Delete walk',
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" accessibilityLabel="More" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <MenuSheet title={walk.title} items={items} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this walk?"
          message="Its route, marks, notes and photos will be removed from this phone. This can’t be undone."
          confirmLabel="Delete walk"
          cancelLabel="Keep walk"
          isDestructive
          onConfirm={deleteWalk}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
