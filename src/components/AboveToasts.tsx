import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Column } from './Layout';
import { changeToastLayout, useToastLayout } from './toastLayout';

/** A screen's body. A toast shows at its foot, and it makes room, so the toast covers nothing. */
export function AboveToasts({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const toastHeight = useToastLayout('toastHeight');
  const [bodyEnd, setBodyEnd] = useState<number | null>(null);

  useEffect(() => {
    if (!isFocused) return undefined;
    changeToastLayout({ bodyEnd });
    return () => changeToastLayout({ bodyEnd: null });
  }, [isFocused, bodyEnd]);

  return (
    <Column
      grow
      onLayout={({ nativeEvent: { layout } }) => setBodyEnd(layout.y + layout.height)}
      style={isFocused && { paddingBottom: toastHeight }}
    >
      <Column grow>{children}</Column>
    </Column>
  );
}
