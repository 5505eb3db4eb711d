import { ReminderNotice } from '../../../components/shared/plans/ReminderNotice';
import { IconBadge, ListGroup, ListRow, Section } from '../../../components/ui';
import { formatHeight, formatTimeRelativeTo } from '../../../domain/format';
import { hasContact, type Plan } from '../../../domain/plans/plan';
import { buildPlanMessage } from '../../../domain/plans/planMessages';
import { isPlanOverdue, type PlanContext } from '../../../domain/plans/planStatus';
import { OFF_ROUTE_OFFSET_M } from '../../../domain/routes/routeProgress';
import { usePhone } from '../../../hooks/usePhone';
import { usePlanRoute } from '../../../hooks/usePlanRoute';
import { useUnits } from '../../../hooks/useUnits';
import { SunsetNotice } from './SunsetNotice';

type Props = { plan: Plan; context: PlanContext; onEdit: () => void };

/** The contact, reminder, off-route alert and sunset warning of an open plan that is not overdue. */
export function PreparationSection({ plan, context, onEdit }: Props) {
  const units = useUnits();
  const { draftText } = usePhone();
  const { route } = usePlanRoute(plan.id);
  if (isPlanOverdue(plan, context)) return null;

  return (
    <Section title="Staying safe">
      <ListGroup>
        {hasContact(plan) ? (
          <ListRow
            title={`Text ${plan.contactName} the plan`}
            subtitle={plan.contactPhone}
            leading={<IconBadge icon="chatbubble-outline" />}
            onPress={() => draftText(plan.contactPhone, buildPlanMessage(plan, units))}
          />
        ) : (
          <ListRow
            title="Add someone to tell"
            subtitle="So they can raise the alarm"
            leading={<IconBadge icon="person-add-outline" />}
            onPress={onEdit}
          />
        )}
        <ListRow
          title={`Reminder at ${formatTimeRelativeTo(plan.dueBackAtMs, plan.startAtMs, units)}`}
          subtitle="For you only. Fellmark alerts nobody."
          leading={<IconBadge icon="alarm-outline" />}
        />
        {route && (
          <ListRow
            title="Off-route alert"
            subtitle={`Warns you if you stray ${formatHeight(OFF_ROUTE_OFFSET_M, units)}`}
            leading={<IconBadge icon="trail-sign-outline" />}
          />
        )}
      </ListGroup>
      <ReminderNotice />
      <SunsetNotice plan={plan} />
    </Section>
  );
}
