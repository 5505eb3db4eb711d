import { hasContact, type Plan } from '../../../domain/plans/plan';
import { Button } from '../../ui';

type Props = { plan: Plan; onConfirm: (shouldDraftText: boolean) => void };

export function SafelyDownButtons({ plan, onConfirm }: Props) {
  if (!hasContact(plan)) return <Button label="I’m down" icon="checkmark" onPress={() => onConfirm(false)} />;
  return (
    <>
      <Button
        label={`I’m down, text ${plan.contactName}`}
        icon="chatbubble-outline"
        onPress={() => onConfirm(true)}
      />
      <Button label="I’m down, no text needed" variant="outline" onPress={() => onConfirm(false)} />
    </>
  );
}
