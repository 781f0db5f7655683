import type { ReactNode, Ref } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ColorToken } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ground: 'bg-primary', tone: 'on-primary' },
  tinted: { ground: 'bg-accent-tint', tone: 'accent' },
  raised: { ground: 'border border-divider bg-card dark:border-outline dark:bg-tile', tone: 'accent' },
  neutral: { ground: 'bg-tile', tone: 'ink' },
  danger: { ground: 'bg-danger-tint', tone: 'danger' },
  plain: { ground: '', tone: 'accent' },
} as const;

const AFLOAT = { boxShadow: '0 4px 12px rgba(15, 23, 42, 0.2)' };

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  icon?: IconName;
  kind?: keyof typeof KINDS;
  compact?: boolean;
  afloat?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, kind = 'primary', compact, afloat, busy, disabled, className = '', ...rest } = props;
  const { ground, tone } = KINDS[kind];
  const palette = usePalette();
  const size = compact ? 'min-h-11 px-3' : 'min-h-12 px-4';
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={afloat ? AFLOAT : undefined}
      className={`flex-row items-center justify-center gap-1.5 rounded-full py-1 ${size} ${ground} ${disabled ? 'opacity-50' : ''} ${className}`}
      {...rest}>
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} size={compact ? 18 : 20} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'className'> {
  icon: IconName;
  tone?: ColorToken;
  ref?: Ref<View>;
}

export function IconButton({ label, icon, tone = 'ink', className = '', ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${rest.disabled ? 'opacity-30' : ''} ${className}`}
      {...rest}>
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}

/** The pencil in the corner of a card. */
export function EditButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <IconButton icon="create-outline" tone="accent" className="-m-2.5" {...props} />;
}

/** Buttons side by side, which wrap when their labels are long. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** Plain buttons at the foot of a card, lined up with its text. */
export function QuietRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="-m-2 flex-row flex-wrap justify-between">{children}</View>;
}
