import { type MenuItem, showToast } from '../../../components/ui';
import type { Walk } from '../../../domain/walks/walk';
import { useServices } from '../../../hooks/useServices';

/** Returns the entry of Walk detail's menu that exports `walk`. */
export function useGpxExportItem(walk: Walk): MenuItem {
  const { gpx } = useServices();

  async function exportWalk() {
    try {
      const { isDamaged } = await gpx.exportWalk(walk);
      if (isDamaged) {
        showToast({
          tone: 'info',
          message: 'Part of this walk couldn’t be read, so the file leaves it out.',
        });
      }
    } catch {
      showToast({
        tone: 'error',
        message: 'Couldn’t export this walk. Check that the phone has free space.',
        action: { label: 'Try again', onPress: exportWalk },
      });
    }
  }

  return {
    title: 'Export GPX',
    subtitle: 'Send the route, marks and notes',
    icon: 'share-outline',
    onSelect: exportWalk,
  };
}
