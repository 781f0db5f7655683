import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

configure({ asyncUtilTimeout: 10_000 });

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('@/index');
const App = register.mock.lastCall[1]();

export async function launch() {
  render(<App />);
  await screen.findByText('No clients yet');
}

export const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label, text) => fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
export const see = (text) => screen.findByText(text);
