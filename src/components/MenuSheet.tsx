import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'tone' | 'disabled'
> {
  onPress(): void;
}

/** A list of actions. Choosing one closes the sheet. An item that is `false` is left out. */
export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: (MenuItem | false)[];
  onClose(): void;
}) {
  function choose(item: MenuItem) {
    onClose();
    item.onPress();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(
        item =>
          item && <ListRow key={item.title} {...item} end={null} onPress={() => choose(item)} />,
      )}
    </Sheet>
  );
}
