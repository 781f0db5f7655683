import { configure, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

configure({ asyncUtilTimeout: 20_000 });

const register = jest.spyOn(AppRegistry, 'registerComponent');
let App;

/** Mounts the app as the phone would on a fresh install, or again in the same process, as Android sometimes does. */
export async function launch({ again = false, until = 'From contacts' } = {}) {
  if (!App) require('@/index');
  else if (!again) require('@/start').start(require('@/platform').phoneAdapters);
  App = register.mock.lastCall[1]();
  render(<App />);
  await screen.findByText(until, {}, { timeout: 60_000 });
}

/** A mutation tells of its start in a microtask, after the `act` of a plain `fireEvent` has ended. */
export const press = async (name, role = 'button') => fireEventAsync.press(await screen.findByRole(role, { name }));
export const type = async (label, text) => fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
export const see = (text) => screen.findByText(text);
