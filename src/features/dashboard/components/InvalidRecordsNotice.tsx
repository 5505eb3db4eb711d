import { useState } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { useServices } from '../../../hooks/useServices';

export function InvalidRecordsNotice() {
  const invalidCount = useStore(useServices().invalidRecords, (state) => state.keys.size);
  const [dismissedCount, setDismissedCount] = useState(0);
  if (invalidCount === dismissedCount) return null;
  return (
    <Notice
      title={`${formatCount(invalidCount, 'saved item')} couldn’t be read`}
      message="Nothing has been deleted."
      action={{ label: 'Dismiss', onPress: () => setDismissedCount(invalidCount) }}
    />
  );
}
