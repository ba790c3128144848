import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../hooks/useAction';
import { ConfirmSheet } from './ConfirmSheet';
import { FormFooter } from './FormFooter';
import { IconButton } from './IconButton';
import { ScrollScreen } from './Screen';

interface Removal {
  action: string;
  title: string;
  message: string;
  /** Deletes the record, and leaves the screen. */
  run(): Promise<unknown>;
}

interface Props {
  title: string;
  subtitle?: string;
  save: Action<[]>;
  hasChanges: boolean;
  /** Left out for a record that is new. */
  removal?: Removal;
  children: ReactNode;
}

/** A form for one record, with Save at its foot and Delete in its top bar. */
export function EditorScreen({ save, hasChanges, removal, children, ...bar }: Props) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const deleteButton = removal && (
    <IconButton
      icon={Trash}
      color="danger"
      label={removal.action}
      onPress={() => setIsDeleting(true)}
    />
  );

  return (
    <ScrollScreen
      {...bar}
      actions={deleteButton}
      footer={<FormFooter save={save} hasChanges={hasChanges && !isDeleting} />}
    >
      {children}
      {removal && isDeleting && (
        <ConfirmSheet
          isDestructive
          title={removal.title}
          message={removal.message}
          confirmLabel={t('common.delete')}
          onConfirm={removal.run}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ScrollScreen>
  );
}
