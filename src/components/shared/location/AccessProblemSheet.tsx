import { useAccessProblem } from '../../../hooks/useAccessProblem';
import type { LocationAccess } from '../../../platform/location';
import { ConfirmSheet } from '../../ui';

export function AccessProblemSheet({ access, onClose }: { access: LocationAccess; onClose: () => void }) {
  const problem = useAccessProblem(access);
  return (
    problem && (
      <ConfirmSheet
        title={problem.title}
        message={problem.message}
        confirmLabel={problem.action.label}
        cancelLabel="Not now"
        onConfirm={problem.action.onPress}
        onClose={onClose}
      />
    )
  );
}
