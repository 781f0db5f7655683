import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from './Dialog';
import { useOverlays } from './overlays';
import { Sheet } from './Sheet';
import { Toast } from './Toast';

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
      {toast && <Toast key={toast.id} {...toast} close={closeToast} />}
      {sheet && <Sheet key={sheet.id} {...sheet} close={closeSheet} />}
      {dialog && <Dialog {...dialog} />}
    </View>
  );
}
