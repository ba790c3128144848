import { useState, type ReactNode } from 'react';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  hasChanges: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A sheet with a form in it, which asks before typed text is lost. */
export function DraftSheet({ title, hasChanges, onClose, children }: Props) {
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
      {isAsking && <DiscardSheet onDiscard={onClose} onClose={() => setIsAsking(false)} />}
    </>
  );
}
