import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { COLUMN } from '../layout/Column';
import type { ToastRequest } from './overlays';

/** Above the tab bar and the floating buttons. */
const PLACE = { ...COLUMN, bottom: 132 };

export function Toast({ text, action, close }: ToastRequest & { close(): void }): ReactNode {
  return (
    <Snackbar visible duration={action ? 7000 : 4000} action={action} onDismiss={close} wrapperStyle={PLACE}>
      {text}
    </Snackbar>
  );
}
