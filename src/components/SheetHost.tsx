import { PortalProvider } from '@gorhom/portal';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../context/createRequiredContext';
import { Column } from './Layout';
import { changeToastLayout } from './toastLayout';
import { withdrawToastAction } from './Toasts';

/** Called by a sheet as it opens. The function it returns is called as it closes. */
const [CoverContext, useCoverScreen] = createRequiredContext<() => () => void>('SheetHost');
export { useCoverScreen };

/** Draws sheets over its children, and hides those from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  const cover = useCallback(() => {
    withdrawToastAction();
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, []);
  const isSheetOpen = openCount > 0;
  useEffect(() => changeToastLayout({ isSheetOpen }), [isSheetOpen]);

  return (
    <CoverContext value={cover}>
      <PortalProvider>
        <Column grow aria-hidden={isSheetOpen} collapsable={false}>
          {children}
        </Column>
      </PortalProvider>
    </CoverContext>
  );
}
