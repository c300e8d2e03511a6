import { Fragment, useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { SheetsContext, type OpenSheet } from '@/contexts/sheets';
import { createId } from '@/lib/create-id';

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState<{ id: string; element: ReactNode }[]>([]);

  const openSheet = useCallback<OpenSheet>(
    (renderSheet) =>
      new Promise((resolve) => {
        const id = createId();
        const element = renderSheet((result) => {
          setSheets((openSheets) => openSheets.filter((sheet) => sheet.id !== id));
          resolve(result);
        });
        setSheets((openSheets) => [...openSheets, { id, element }]);
      }),
    [],
  );

  return (
    <SheetsContext value={openSheet}>
      {children}
      {sheets.map((sheet) => (
        <Fragment key={sheet.id}>{sheet.element}</Fragment>
      ))}
    </SheetsContext>
  );
}
