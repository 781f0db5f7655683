import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { IconDisc, type IconName } from '../Icon';
import { CardColumn } from '../layout/Screen';
import { Text } from '../Text';
import type { Tint } from '../tints';

export interface MessageProps {
  icon: IconName;
  title: string;
  hint?: string;
  tint?: Tint;
}

/** An icon disc, what happened, and buttons for what to do next. */
export function MessageCard({
  icon,
  title,
  hint,
  tint = 'accent',
  children,
}: PropsWithChildren<MessageProps>): ReactNode {
  return (
    <Card className="items-center gap-2 p-6">
      <IconDisc name={icon} tint={tint} />
      <Text role="heading" aria-level={2} variant="title" className="mt-1 max-w-full text-center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="small" tone="muted" className="max-w-full text-center">
          {hint}
        </Text>
      )}
      {children && <View className="mt-3 w-full max-w-sm gap-2">{children}</View>}
    </Card>
  );
}

/** Stands in place of a screen's content when that is empty, missing or failed. */
export function Message(props: PropsWithChildren<MessageProps>): ReactNode {
  return (
    <CardColumn>
      <MessageCard {...props} />
    </CardColumn>
  );
}
