import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  hasChanges: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A sheet with a form in it, which asks before typed text is lost. */
export function DraftSheet({ title, hasChanges, onClose, children }: Props) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Sheet
        title={title}
        holdsInput={hasChanges}
        onClose={hasChanges ? () => setIsAsking(true) : onClose}
      >
        {children}
      </Sheet>
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={t('common.unsaved.title')}
          message={t('common.unsaved.message')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.unsaved.keepEditing')}
          onConfirm={onClose}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
