import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { CardColumn, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { SyncBadge } from '@/feature/sync/components/SyncBadge';
import { useWords } from '@/hooks/useWords';
import { AccountTiles } from './components/AccountTiles';
import { ProfileCard } from './components/ProfileCard';
import { SettingTiles } from './components/SettingTiles';
import { GridTile, TileGroup } from './components/TileGroup';

export function MoreScreen(): ReactNode {
  const t = useWords();
  return (
    <Screen
      header={
        <TitleBar title={t('more.title')}>
          <SyncBadge />
        </TitleBar>
      }>
      <CardColumn>
        <ProfileCard />
        <Card>
          <SettingTiles />
          <TileGroup title={t('more.yourData')}>
            <GridTile
              tint="accent"
              icon="sync-outline"
              label={t('sync.title')}
              onPress={() => router.navigate('/sync')}
            />
            <GridTile
              tint="accent"
              icon="share-outline"
              label={t('export.title')}
              onPress={() => router.navigate('/export')}
            />
            <GridTile
              tint="accent"
              icon="download-outline"
              label={t('import.title')}
              onPress={() => router.navigate('/import')}
            />
            <GridTile
              tint="accent"
              icon="trash-outline"
              label={t('deleted.title')}
              onPress={() => router.navigate('/deleted')}
            />
          </TileGroup>
          <AccountTiles />
        </Card>
      </CardColumn>
    </Screen>
  );
}
