import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardSheet } from './DiscardSheet';

interface Props {
  hasChanges: boolean;
  /** A screen that leaves as part of saving is not asked. */
  isSaving(): boolean;
}

/** Asks before a form with unsaved changes is left. */
export function DiscardGuard({ hasChanges, isSaving }: Props) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) =>
    isSaving() ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  if (!leaving) return null;
  return (
    <DiscardSheet onDiscard={() => navigation.dispatch(leaving)} onClose={() => setLeaving(null)} />
  );
}
