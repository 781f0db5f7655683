import type { Adapters } from '@/hooks/useAdapters';
import { standIns } from './online';
import { chooseBackend } from './online/backend';
import { now, useSwitches } from './switches';

export type DeviceAdapters = Omit<Adapters, keyof typeof standIns>;

/** Adds the stand-ins to a device's adapters, and puts the dev panel's clock and faults in between. */
export function withSwitches(adapters: DeviceAdapters): Adapters {
  const switches = useSwitches.getState;
  return {
    ...adapters,
    ...standIns,
    now,

    async openDatabase() {
      await useSwitches.persist.rehydrate();
      if (switches().failNextStart) {
        useSwitches.setState({ failNextStart: false });
        throw new Error('unable to open database file');
      }
      const [driver] = await Promise.all([adapters.openDatabase(), chooseBackend()]);
      return {
        ...driver,
        async execute(script) {
          if (script === 'commit' && switches().failWrites) throw new Error('database or disk is full');
          await driver.execute(script);
        },
        async query(statement, params) {
          if (statement !== 'pragma user_version' || !switches().newerBook) return driver.query(statement, params);
          useSwitches.setState({ newerBook: false });
          return [[Number.MAX_SAFE_INTEGER]];
        },
      };
    },

    addressBook: {
      ...adapters.addressBook,
      requestAccess: async () => !switches().denyContacts && adapters.addressBook.requestAccess(),
    },

    photos: {
      ...adapters.photos,
      pick: async (source, ...rest) =>
        source === 'camera' && switches().denyCamera ? 'denied' : adapters.photos.pick(source, ...rest),
    },

    DayPicker(props) {
      if (switches().crashDateFields) throw new Error('The dev panel crashed this date field.');
      return <adapters.DayPicker {...props} />;
    },
  };
}
