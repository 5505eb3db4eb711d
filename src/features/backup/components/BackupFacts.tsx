import { IconBadge, ListGroup, ListRow, Section } from '../../../components/ui';

export function BackupFacts() {
  return (
    <Section title="Good to know">
      <ListGroup>
        <ListRow
          leading={<IconBadge icon="git-merge-outline" />}
          title="Restoring only adds"
          subtitle="What’s already here is kept as it is, so it’s safe to do twice."
        />
        <ListRow
          leading={<IconBadge icon="key-outline" />}
          title="No PIN or subscription"
          subtitle="On a new phone, set a PIN again and use Restore purchases."
        />
        <ListRow
          leading={<IconBadge icon="lock-open-outline" tone="warning" />}
          title="The file isn’t locked"
          subtitle="Anyone who has it can see your routes, photos and contacts."
        />
      </ListGroup>
    </Section>
  );
}
