import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Tag } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { ProfilePhoto } from '@/feature/profile/ProfilePhoto';
import { useProfile } from '@/feature/profile/useProfile';
import { countryName } from '@/helpers/regions';
import { useWords } from '@/hooks/useWords';
import { useMembership } from '@/store/membership';

export function ProfileCard(): ReactNode {
  const t = useWords();
  const { data: profile } = useProfile();
  const { isPro, account } = useMembership();
  const place = [profile?.city, profile?.country && countryName(profile.country, profile.locale)]
    .filter(Boolean)
    .join(', ');
  return (
    <Card onPress={() => router.navigate('/profile')} className="flex-row items-center gap-3 p-4">
      <ProfilePhoto profile={profile} size={56} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="title" numberOfLines={2} className="shrink">
            {profile?.name ?? t('profile.title')}
          </Text>
          {isPro && <Tag label={t('pro.badge')} />}
        </View>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {place || (profile?.email ?? account?.email ?? t('profile.hint'))}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}
