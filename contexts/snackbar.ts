import { createContext } from 'react';

import { createRequiredContext } from './create-required-context';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

/** Shows `message` for 5 s. Under a screen reader, a message with an action stays until it is dismissed. */
export type ShowSnackbar = (message: SnackbarMessage) => void;

export const [SnackbarContext, useShowSnackbar] = createRequiredContext<ShowSnackbar>('SnackbarContext');

/** Receives the height of the focused screen's footer, which the snackbar stays above. */
export const FooterHeightContext = createContext<(height: number) => void>(() => undefined);
