import { Notice } from '../../../components/ui';

export function Disclaimer() {
  return (
    <Notice icon="information-circle" message="Guidance only. It does not replace the emergency services." />
  );
}
