import { Fragment, useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { DismissSheetsContext, SheetsContext, type OpenSheet } from '@/contexts/sheets';
import { createId } from '@/lib/create-id';

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<{ id: string; element: ReactNode }[]>([]);
  const closersById = useRef(new Map<string, () => void>());

  const openSheet = useCallback<OpenSheet>(
    (renderSheet) =>
      new Promise((resolve) => {
        const id = createId();
        function closeSheet(result?: Parameters<typeof resolve>[0]): void {
          closersById.current.delete(id);
          setSheets((openSheets) => openSheets.filter((sheet) => sheet.id !== id));
          resolve(result);
        }
        closersById.current.set(id, closeSheet);
        const element = renderSheet(closeSheet);
        setSheets((openSheets) => [...openSheets, { id, element }]);
      }),
    [],
  );
  const dismissSheets = useCallback(() => closersById.current.forEach((closeSheet) => closeSheet()), []);

  return (
    <SheetsContext value={openSheet}>
      <DismissSheetsContext value={dismissSheets}>{children}</DismissSheetsContext>
      {sheets.map((sheet) => (
        <Fragment key={sheet.id}>{sheet.element}</Fragment>
      ))}
    </SheetsContext>
  );
}
