import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';

export interface MenuItem {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress(): unknown;
}

interface Props {
  label: string;
  items: MenuItem[];
  className?: string;
}

/** The menu is mounted only while it is open, so a screen with many of them stays quick. */
export function MenuButton({ label, items, className }: Props): ReactNode {
  const t = useWords();
  const palette = usePalette();
  const button = useRef<View>(null);
  const [anchor, setAnchor] = useState<{ x: number; y: number }>();

  function open(): void {
    Keyboard.dismiss();
    button.current?.measureInWindow((x, y, width, height) => setAnchor({ x: x + width, y: y + height }));
  }

  return (
    <>
      <IconButton ref={button} icon="ellipsis-vertical" label={label} onPress={open} className={className} />
      {anchor && (
        <Menu
          visible
          anchor={anchor}
          onDismiss={() => setAnchor(undefined)}
          overlayAccessibilityLabel={t('common.close')}
          contentStyle={{ borderRadius: 16, borderWidth: 1, borderColor: palette.outline }}>
          <View role="menu" aria-label={label}>
            {items.map(({ label: title, icon, danger, onPress }) => (
              <Menu.Item
                key={title}
                title={title}
                titleStyle={{ color: danger ? palette.danger : palette.ink }}
                leadingIcon={() => <Icon name={icon} size={22} tone={danger ? 'danger' : 'muted'} />}
                onPress={() => {
                  setAnchor(undefined);
                  onPress();
                }}
              />
            ))}
          </View>
        </Menu>
      )}
    </>
  );
}
