import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

export type MenuItem = {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onSelect: () => void;
};

type Props = { title: string; message?: string; items: MenuItem[]; onClose: () => void };

export function MenuSheet({ title, message, items, onClose }: Props) {
  const sheet = useSheet(onClose);

  async function selectItem(item: MenuItem) {
    if (await sheet.close()) item.onSelect();
  }

  return (
    <Sheet controller={sheet} title={title} message={message}>
      <ListGroup>
        {items.map((item, index) => (
          <ListRow
            key={index}
            title={item.title}
            subtitle={item.subtitle}
            leading={<IconBadge icon={item.icon} tone={item.isDestructive ? 'danger' : 'accent'} />}
            onPress={() => selectItem(item)}
          />
        ))}
      </ListGroup>
      <Button label="Cancel" variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}
