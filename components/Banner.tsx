import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/hooks/useWords';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS, type Tint } from './tints';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  tint: Tint;
  title: string;
  hint: string;
  onPress(): unknown;
  onDismiss?(): unknown;
}

/** A note above a list that leads to where the matter is dealt with. */
export function Banner({ icon, tint, title, hint, onPress, onDismiss }: Props): ReactNode {
  const t = useWords();
  return (
    <View className={`mb-2 flex-row items-center rounded-3xl border border-card dark:border-divider ${TINTS[tint]}`}>
      <Touchable onPress={onPress} className="flex-1 flex-row items-center gap-3 px-3 py-2.5">
        <Icon name={icon} tone={tint} size={22} />
        <View className="flex-1">
          <Text variant="label" tone={tint}>
            {title}
          </Text>
          <Text variant="tiny" tone={tint}>
            {hint}
          </Text>
        </View>
      </Touchable>
      {onDismiss && <IconButton icon="close" tone={tint} label={t('common.dismissReminder')} onPress={onDismiss} />}
    </View>
  );
}
