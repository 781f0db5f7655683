import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Dialog } from './Dialog';
import { useOverlays } from './overlays';
import { Sheet } from './Sheet';

/** Above the tab bar and the floating buttons. */
const TOAST_PLACE = { bottom: 132, maxWidth: 672, alignSelf: 'center' } as const;

const closeSheet = (): void => useOverlays.setState({ sheet: undefined });
const closeToast = (): void => useOverlays.setState({ toast: undefined });

/** Overlays are plain views and no native modals, so a system picker or prompt can open straight from one. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const { dialog, sheet, toast } = useOverlays();
  return (
    <View className="flex-1">
      <View className="flex-1" collapsable={false} aria-hidden={!!(dialog ?? sheet)}>
        {children}
      </View>
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={toast.action ? 7000 : 4000}
          action={toast.action}
          onDismiss={closeToast}
          wrapperStyle={TOAST_PLACE}>
          {toast.text}
        </Snackbar>
      )}
      {sheet && <Sheet key={sheet.id} {...sheet} close={closeSheet} />}
      {dialog && <Dialog {...dialog} />}
    </View>
  );
}
