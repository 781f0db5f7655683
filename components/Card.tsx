import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SURFACE = 'rounded-3xl border border-card bg-card dark:border-divider';
const LIFT = { boxShadow: '0 2px 6px rgba(15, 23, 42, 0.06)' };

interface CardProps extends PropsWithChildren {
  className?: string;
  onPress?(): unknown;
}

export function Card({ className = 'gap-3 p-4', onPress, children }: CardProps): ReactNode {
  const surface = { className: `${SURFACE} ${className}`, style: LIFT, children };
  return onPress ? <Touchable onPress={onPress} {...surface} /> : <View {...surface} />;
}

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Follows the title on screen. */
  detail?: string;
  /** A remark or a control opposite the title. */
  aside?: ReactNode;
}

/** A card with a title, which also names it for screen readers. */
export function Section({ title, detail, aside, children }: SectionProps): ReactNode {
  return (
    <View role="group" aria-label={title} className={`${SURFACE} gap-3 p-4`} style={LIFT}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="heading" className="shrink">
          {detail ? `${title} · ${detail}` : title}
        </Text>
        {typeof aside === 'string' ? (
          <Text variant="small" tone="muted">
            {aside}
          </Text>
        ) : (
          aside
        )}
      </View>
      {children}
    </View>
  );
}
