import { useAccessProblem } from '../../../hooks/useAccessProblem';
import type { LocationAccess } from '../../../platform/location';
import { Button, Notice, StateMessage } from '../../ui';

type Props = {
  access: LocationAccess;
  /** Shows a banner, to sit beside other content. */ isCompact?: boolean;
};

/** Explains why there is no precise position and offers the next step. Renders nothing with precise access. */
export function LocationAccessMessage({ access, isCompact }: Props) {
  const problem = useAccessProblem(access);
  if (!problem) return null;
  if (isCompact) return <Notice {...problem} />;
  return (
    <StateMessage
      icon="location-outline"
      tone={access === 'undetermined' ? 'accent' : 'warning'}
      title={problem.title}
      message={problem.message}
    >
      <Button {...problem.action} />
    </StateMessage>
  );
}
