import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { Remote } from '../hooks/useRemote';
import { Button } from './Button';
import { RemoteView } from './RemoteView';
import { ScrollScreen } from './Screen';
import { EmptyState } from './States';

interface Props<T> {
  title: string;
  subtitle: string;
  remote: Remote<T[]>;
  empty: { icon: LucideIcon; title: string; message: string };
  addLabel: string;
  onAdd(): void;
  /** Never called with an empty list. */
  children(items: T[]): ReactNode;
}

/** A short list that the server keeps, with a button that adds to it. */
export function RemoteListScreen<T>({
  remote,
  empty,
  addLabel,
  onAdd,
  children,
  ...bar
}: Props<T>) {
  return (
    <ScrollScreen
      {...bar}
      footer={remote.data && <Button icon={Plus} label={addLabel} onPress={onAdd} />}
    >
      <RemoteView remote={remote}>
        {items => (items.length === 0 ? <EmptyState {...empty} /> : children(items))}
      </RemoteView>
    </ScrollScreen>
  );
}
