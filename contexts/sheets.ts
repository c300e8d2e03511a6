import type { ReactNode } from 'react';

import { createRequiredContext } from './create-required-context';

/** Closes the sheet. Without a `result`, the sheet counts as dismissed. */
export type CloseSheet<Result> = (result?: Result) => void;

/** Mounts a Sheet above the navigator and resolves to its result, so a flow of sheets is one async function. */
export type OpenSheet = <Result = void>(
  renderSheet: (closeSheet: CloseSheet<Result>) => ReactNode,
) => Promise<Result | undefined>;

export const [SheetsContext, useOpenSheet] = createRequiredContext<OpenSheet>('SheetsContext');

/** Dismisses every open sheet. */
export const [DismissSheetsContext, useDismissSheets] = createRequiredContext<() => void>('DismissSheetsContext');
