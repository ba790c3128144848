import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type ReactNode } from 'react';
import { createRequiredContext } from '../context/createRequiredContext';
import { Column } from './Layout';

/** Called by a sheet as it opens. The function it returns is called as it closes. */
const [CoverContext, useCoverScreen] = createRequiredContext<() => () => void>('SheetHost');
export { useCoverScreen };

/** Draws sheets over its children, and hides those from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  const cover = useCallback(() => {
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, []);

  return (
    <CoverContext value={cover}>
      <PortalProvider>
        <Column grow aria-hidden={openCount > 0} collapsable={false}>
          {children}
        </Column>
      </PortalProvider>
    </CoverContext>
  );
}
