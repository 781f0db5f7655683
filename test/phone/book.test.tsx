import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Appearance, Linking, NativeModules, Platform } from 'react-native';
import { launch, press, see, type } from './phone';

beforeEach(async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await launch();
});

async function pickDay(date) {
  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: date.getTime(),
      utcOffset: 0,
    });
    return press('Date');
  }
  await press('Date');
  act(() => screen.UNSAFE_getByProps({ display: 'inline' }).props.onValueChange({}, date));
  await press('Done');
}

async function pickUnit(unit) {
  if (Platform.OS === 'ios') await press('Unit');
  fireEvent(screen.UNSAFE_getByProps({ selectedValue: 'g' }), 'valueChange', unit);
  if (Platform.OS === 'ios') await press('Done');
}

test('a client and a visit are saved, offered to the contacts and shared as a file', async () => {
  Contact.create.mockResolvedValue({ id: '7' });
  await press('New');
  await type('Name', 'Mira Test');
  await type('Phone', '555 0100');
  await press('Save');
  await press('Add to contacts');
  await see('Added to your contacts');
  expect(Contact.create).toHaveBeenCalledWith({
    givenName: 'Mira',
    familyName: 'Test',
    phones: [{ label: 'mobile', number: '555 0100' }],
    emails: [],
  });

  await press('New visit');
  await type('Shade', '7/1');
  await type('Amount', '22,5');
  await press('1:2', 'radio');
  await pickUnit('ml');
  await pickDay(new Date(2026, 2, 1, 0, 0));
  await press('Save');
  await see('Developer 1:2');

  await press('Back');
  fireEvent.press(await see('More'));
  await press('Export');
  await press('Export JSON');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const { visits } = JSON.parse(await new File(shareAsync.mock.lastCall[0]).text());
  expect(visits).toMatchObject([
    { date: '2026-03-01', bowls: [{ lines: [{ shade: '7/1', amount: 22.5, unit: 'ml', ratio: '1:2' }] }] },
  ]);
});

test('mounting the app again goes on with the same open book', async () => {
  await press('New');
  await type('Name', 'Mira Test');
  await press('Save');
  await press('Not now');
  await press('Back');
  screen.unmount();
  await launch({ again: true });
  expect(await see('Mira Test')).toBeOnTheScreen();
});

test('a picked contact offers each of its numbers once', async () => {
  const phoneNumbers = ['555 0100', '555-0100', '555 0199'].map((number) => ({ number, label: 'mobile' }));
  presentContactPickerAsync.mockResolvedValue({ id: '1', firstName: 'Nora', lastName: 'Lind', phoneNumbers });
  await press('From contacts');
  await see('Choose a number');
  expect(screen.getAllByRole('radio')).toHaveLength(2);
  await press(/555 0199/, 'radio');
  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('555 0199');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nora Lind');
});

test('denied contacts lead to the system settings', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await press('From contacts');
  await press('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test('the dark theme reaches the native styles and the system’s own dialogs', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  fireEvent.press(await see('More'));
  expect(await see('Profile')).toHaveStyle({ color: '#0f172a', fontFamily: 'Inter-SemiBold', fontSize: 18 });
  await press(/Theme/);
  await press('Dark', 'radio');
  expect(await see('Profile')).toHaveStyle({ color: '#f8fafc' });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a build without a server says that accounts are unavailable', async () => {
  await press('Have an account? Sign in');
  expect(await see('Accounts are unavailable in this build')).toBeOnTheScreen();
});
