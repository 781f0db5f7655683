import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('@/index');
const App = register.mock.calls.find(([name]) => name === 'main')[1]();

export async function launch() {
  render(<App />);
  await screen.findByText('No clients yet', {}, { timeout: 60_000 });
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, { timeout: 20_000 }));
export const type = async (label, text) =>
  fireEvent.changeText((await screen.findAllByLabelText(label, {}, { timeout: 20_000 })).at(-1), text);
export const see = (text) => screen.findByText(text, {}, { timeout: 20_000 });
