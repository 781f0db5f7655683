import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { StoredImage } from '@/components/StoredImage';
import { Text } from '@/components/Text';
import { initials } from '@/helpers/initials';
import { useWords } from '@/hooks/useWords';
import type { Profile } from '@/services/profile.service';

/** The photo, or else the initials, or else a figure. */
export function ProfilePhoto({ profile, size }: { profile?: Profile | null; size: number }): ReactNode {
  const t = useWords();
  const frame = { width: size, height: size, borderRadius: size * 0.3 };
  const letters = initials(profile?.name ?? '', profile?.locale);
  if (profile?.photoPath) {
    return (
      <View style={frame}>
        <StoredImage path={profile.photoPath} accessibilityLabel={t('profile.photo')} style={frame} />
      </View>
    );
  }
  return (
    <View aria-hidden className="items-center justify-center bg-tile" style={frame}>
      {letters ? (
        <Text variant="screenTitle" maxFontSizeMultiplier={1}>
          {letters}
        </Text>
      ) : (
        <Icon name="person-outline" size={size * 0.45} />
      )}
    </View>
  );
}
