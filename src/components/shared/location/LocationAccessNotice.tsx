import { useAccessProblem } from '../../../hooks/useAccessProblem';
import type { LocationAccess } from '../../../platform/location';
import { Notice } from '../../ui';

/** Shows the access problem and its recovery action. Renders nothing with precise access. */
export function LocationAccessNotice({ access }: { access: LocationAccess }) {
  const problem = useAccessProblem(access);
  return problem && <Notice {...problem} />;
}
