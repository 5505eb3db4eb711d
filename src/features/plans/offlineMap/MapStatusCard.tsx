import type { ReactNode } from 'react';
import { type Fact, FactRow } from '../../../components/shared/FactList';
import { Card } from '../../../components/ui';

/** `children` is the action button, if there is one. */
export function MapStatusCard({ children, ...status }: Fact & { children?: ReactNode }) {
  return (
    <Card aria-live="polite">
      <FactRow {...status} />
      {children}
    </Card>
  );
}
