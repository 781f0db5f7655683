import { addDays } from 'date-fns/addDays';
import type { Adapters } from '@/hooks/useAdapters';
import { useSwitches } from './switches';

/** Puts the dev panel's clock and faults between the app and its adapters. */
export function withSwitches(adapters: Adapters): Adapters {
  const switches = useSwitches.getState;
  return {
    ...adapters,
    now: () => addDays(adapters.now(), switches().daysAhead),

    async openDatabase() {
      await useSwitches.persist.rehydrate();
      if (switches().failNextStart) {
        useSwitches.setState({ failNextStart: false });
        throw new Error('unable to open database file');
      }
      const driver = await adapters.openDatabase();
      return {
        ...driver,
        async execute(script) {
          if (script === 'commit' && switches().failWrites) throw new Error('database or disk is full');
          await driver.execute(script);
        },
      };
    },

    addressBook: {
      ...adapters.addressBook,
      requestAccess: async () => !switches().denyContacts && adapters.addressBook.requestAccess(),
    },

    DayPicker(props) {
      if (switches().crashDateFields) throw new Error('The dev panel crashed this date field.');
      return <adapters.DayPicker {...props} />;
    },
  };
}
