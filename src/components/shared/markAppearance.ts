import type { MarkType } from '../../domain/walks/walk';
import type { IconName } from '../ui';

export const MARK_APPEARANCE: Record<MarkType, { name: string; icon: IconName }> = {
  summit: { name: 'Summit', icon: { material: 'image-filter-hdr' } },
  viewpoint: { name: 'Viewpoint', icon: { material: 'binoculars' } },
  hazard: { name: 'Hazard', icon: { material: 'alert-outline' } },
  gate: { name: 'Gate', icon: { material: 'gate' } },
  water: { name: 'Water', icon: { material: 'water-outline' } },
  rest: { name: 'Rest', icon: { material: 'coffee-outline' } },
  note: { name: 'Note', icon: { material: 'square-edit-outline' } },
};
