import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { showSheet } from '@/components/overlay/overlays';
import { Touchable } from '@/components/Touchable';
import { devBackend } from '../online/backend';
import { useSwitches } from '../switches';
import { BookControls } from './BookControls';
import { Group, Toggle } from './controls';
import { OnlineControls } from './OnlineControls';

function ClockControls(): ReactNode {
  const daysAhead = useSwitches((switches) => switches.daysAhead);

  async function moveTo(days: number): Promise<void> {
    await useSwitches.setState({ daysAhead: days });
    await devBackend().followClock?.();
    await reloadAppAsync();
  }

  return (
    <Group title={`Clock: ${daysAhead} days ahead`}>
      {[1, 7, 30].map((days) => (
        <Button key={days} compact kind="neutral" label={`+${days} d`} onPress={() => moveTo(daysAhead + days)} />
      ))}
      <Button compact kind="neutral" label="Real time" onPress={() => moveTo(0)} />
    </Group>
  );
}

function openPanel(): void {
  showSheet({
    title: 'Dev panel',
    render: (close) => (
      <>
        <BookControls close={close} />
        <OnlineControls close={close} />
        <Group title="Faults">
          <Toggle name="offline" label="Offline" />
          <Toggle name="denyContacts" label="Deny contacts" />
          <Toggle name="denyCamera" label="Deny the camera" />
          <Toggle name="failWrites" label="Disk full" />
          <Toggle name="failNextStart" label="Fail the next start" />
          <Toggle name="newerBook" label="Newer book at the next start" />
          <Toggle name="crashDateFields" label="Crash date fields" />
        </Group>
        <ClockControls />
      </>
    ),
  });
}

/** A tab in the left gutter, where the app has no controls. */
export function DevPanel(): ReactNode {
  return (
    <Touchable
      aria-label="Dev panel"
      onPress={openPanel}
      className="absolute left-0 top-1/2 h-14 w-3.5 items-center justify-center rounded-r-lg bg-muted">
      <Icon name="construct" tone="card" size={10} />
    </Touchable>
  );
}
