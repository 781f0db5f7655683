import { allergyNotices } from './allergyNotices';

const tested = (date, result, time = '10:00') => ({ date, time, result, product: 'Majirel' });
const at = (now, facts) => allergyNotices({ client: {}, allergyTests: [], cautions: [], ...facts }, new Date(now), 6);

test.each([
  ['2027-01-09T09:59', 'noReaction', 'tooRecent'],
  ['2027-01-09T10:00', 'noReaction', 'noReaction'],
  ['2027-01-09T10:00', 'pending', 'pending'],
  ['2027-07-07T10:00', 'noReaction', 'noReaction'],
  ['2027-07-07T10:01', 'noReaction', 'due'],
  ['2027-01-07T10:30', 'reaction', 'reaction'],
])('at %s, a test of 7 January at 10:00 marked %s stands as %s', (now, result, state) => {
  expect(at(now, { allergyTests: [tested('2027-01-07', result)] }).standing.state).toBe(state);
});

test('a later test without a reaction hides no earlier reaction, and none that awaits its result', () => {
  const allergyTests = [
    tested('2027-01-01', 'noReaction'),
    tested('2019-05-01', 'reaction'),
    tested('2026-12-31', 'pending'),
  ];
  expect(at('2027-01-07T12:00', { allergyTests })).toMatchObject({
    reactions: [allergyTests[1]],
    unread: [allergyTests[2]],
  });
});

test.each([
  ['2011-01-08', true],
  ['2011-01-07', false],
  ['--01-08', false],
  [undefined, false],
])('born %s, under 16 is %s', (birthDate, isUnder16) =>
  expect(at('2027-01-07T12:00', { client: { birthDate } })).toMatchObject({ isUnder16, standing: { state: 'missing' } })
);

test('lines of the notes that speak of an allergy are quoted, unless they only say that there is none', () => {
  const quoted = [
    'Allergies: PPD - severe',
    'Tolerates PPD: no',
    'Alérgica al amoníaco',
    'アレルギー：ジアミン',
    '염색약 알레르기',
    'Allergic to PPD. Henna: no',
  ];
  const notes = ['Likes tea', 'Allergies: None', 'Аллергия: нет', ...quoted].join('\n');
  expect(at('2027-01-07T10:00', { client: { notes } }).mentions).toEqual(quoted);
});
