import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type { IconName } from './Icon';
import { IconLine } from './IconLine';
import { TINTS, type Tint } from './tints';

interface Props {
  text: string;
  tint?: Tint;
  icon?: IconName;
}

/** Something that the user should not miss. Screen readers say it when it appears. */
export function Notice({ text, tint = 'danger', icon = 'alert-circle-outline' }: Props): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View role="alert" className={`rounded-2xl p-3 ${TINTS[tint]}`}>
      <IconLine icon={icon} text={text} tone={tint} />
    </View>
  );
}
