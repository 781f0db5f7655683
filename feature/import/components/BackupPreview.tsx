import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Section } from '@/components/Card';
import { IconLine } from '@/components/IconLine';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/overlay/overlays';
import { SwitchRow } from '@/components/SwitchRow';
import { Tile, TileRow } from '@/components/Tile';
import { useRecordCounts } from '@/feature/records/useRecordCounts';
import { useFormat } from '@/hooks/useFormat';
import { useLongJob } from '@/hooks/useLongJob';
import { useServices } from '@/hooks/useServices';
import { useWhileInFront } from '@/hooks/useWhileInFront';
import { useWords } from '@/hooks/useWords';
import type { OpenedBackup } from '@/services/restore.service';
import { JobButton } from './JobButton';

const NAMES_SHOWN = 20;
const TILES = [
  ['added', 'accent'],
  ['differing', 'amber'],
  ['same', 'blue'],
] as const;

export function BackupPreview({ backup }: { backup: OpenedBackup }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const describe = useRecordCounts();
  const whileInFront = useWhileInFront();
  const { restore } = useServices().restore;
  const [bringsBack, setBringsBack] = useState(false);
  const { exportedAt, counts, outcomes, unreadable, pictures, damagedPictures } = backup;
  const { added, differing, deletedSince } = outcomes;
  const job = useLongJob(async (onProgress) => {
    await restore(backup, { bringsBack, onProgress });
    toast(t('restore.done'));
    whileInFront(() => router.dismissTo('/'));
  });

  return (
    <Section title={t('restore.exportedOn', { when: format.dayOfMoment(exportedAt) })}>
      <IconLine icon="archive-outline" text={describe({ clients: 0, ...counts })} />
      <TileRow>
        {TILES.map(([outcome, tint]) => (
          <Tile
            key={outcome}
            tint={tint}
            label={t(`restore.outcomes.${outcome}`)}
            value={format.number(outcomes[outcome])}
          />
        ))}
      </TileRow>
      {pictures.length > 0 && (
        <IconLine icon="images-outline" text={t('restore.pictures', { count: pictures.length })} />
      )}
      {differing > 0 && <IconLine icon="git-branch-outline" tone="muted" text={t('restore.differingHint')} />}
      {unreadable > 0 && <Notice tint="amber" text={t('restore.unreadable', { number: unreadable })} />}
      {damagedPictures > 0 && <Notice tint="amber" text={t('restore.damagedPictures', { number: damagedPictures })} />}
      {deletedSince > 0 && (
        <SwitchRow
          label={t('restore.bringBack', { number: deletedSince })}
          isOn={bringsBack}
          onChange={setBringsBack}
        />
      )}
      {backup.deletedNames.length > 0 && (
        <IconLine
          icon="trash-outline"
          tone="muted"
          text={
            format.list(backup.deletedNames.slice(0, NAMES_SHOWN)) +
            (backup.deletedNames.length > NAMES_SHOWN ? '…' : '')
          }
        />
      )}
      {added + differing + deletedSince + pictures.length > 0 ? (
        <JobButton label={t('restore.start')} job={job} />
      ) : (
        <Notice tint="accent" icon="checkmark" text={t('restore.nothingNew')} />
      )}
    </Section>
  );
}
