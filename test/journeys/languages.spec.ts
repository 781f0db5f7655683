import { TEST_LOGINS } from '@/dev/backend/seeds';
import { LOCALE_TAGS } from '@/locales';
import english from '@/locales/en.json';
import { readTexts } from '@/locales/tools/catalogueFiles';
import { expect, test } from '../support/app';
import { textFaults } from '../support/textFaults';

const click = (role) => (key) => (app) => app.find(role, app.says(key)).first().click();
const [press, tab, item] = ['button', 'tab', 'menuitem'].map(click);
const tap = (key) => (app) => app.text(app.says(key)).first().click();
const type = (key, text) => (app) => app.field(app.says(key)).first().fill(text);
const openRange = (app) => app.press(app.says('analytics.range', ':.*'));
const loadSampleBook = (app) => app.loadSampleBook();
const openElena = (app) => app.press(/Elena/);
const [back, cancel] = ['common.back', 'common.cancel'].map(press);
const { email, password } = TEST_LOGINS.pro;

/** A row for each screen: the key of a text that shows it has arrived, then the moves to it from the row above. */
const WALK = [
  ['clients.empty'],
  ['validation.name', press('clients.add'), press('common.save')],
  ['clients.sorts.name', cancel, loadSampleBook],
  ['card.lastFormula', openElena],
  ['card.delete', press('card.actions')],
  ['card.deleteHint', item('card.delete')],
  ['clientForm.birthDate', cancel, press('card.actions'), item('clients.edit')],
  ['procedures.toning', cancel, tab('card.history')],
  ['procedures.correction', press('records.visits.edit'), press('visit.moreProcedures')],
  ['formula.markAdditive', press('formula.lineActions')],
  ['form.discard.title', item('formula.markAdditive'), cancel],
  ['records.strandTests.new', press('form.discard.yes'), tab('card.strandTests')],
  ['strandTest.wholeTest', press('records.strandTests.new')],
  ['records.planSteps.new', cancel, tab('card.plan')],
  ['plan.targetDate', press('records.planSteps.new')],
  ['records.careAdvice.new', cancel, tab('card.care')],
  ['care.instructions', press('records.careAdvice.edit')],
  ['pro.haveCode', cancel, back, tab('analytics.title')],
  ['settings.theme', tab('more.title')],
  ['settings.language', tap('settings.language')],
  ['settings.units.ml', press('common.close'), tap('settings.unit')],
  ['profile.city', tap('settings.units.ml'), tap('profile.hint')],
  ['export.csv.button', cancel, tap('export.title')],
  ['auth.welcome', back, tap('auth.signIn')],
  [
    'account.methods',
    type('form.email', email),
    type('auth.password', password),
    press('auth.signIn'),
    tab('more.title'),
  ],
  ['account.hasPassword', tap('account.methods')],
  ['account.passwordHint', press('account.changePassword')],
  ['deletion.whatGoes', back, back, tap('deletion.title')],
  ['analytics.takings', back, tab('analytics.title'), press('analytics.earlier')],
  ['analytics.topDyes', press('analytics.periods.year'), press('analytics.earlier')],
  ['analytics.from', openRange],
];

/** Where the language has another region, the device is set to that. */
const DEVICES = { 'en-GB': 'en-AU', 'pt-BR': 'pt-PT', es: 'es-MX', de: 'de-AT', fr: 'fr-CA' };

/** A row of the list ends a name that is too long for it with an ellipsis. */
const LONG_NAME = 'cut off: Margaret O’Neill-Castellanos';

for (const [index, tag] of LOCALE_TAGS.entries()) {
  test.describe(() => {
    test.use({
      locale: DEVICES[tag] ?? tag,
      colorScheme: index % 2 ? 'dark' : 'light',
      viewport: { width: 320, height: 640 },
    });

    test(`[${tag}] follows the device, and every screen holds its words at 320 wide`, async ({ app, page }) => {
      const texts = readTexts('locales', tag.split('-')[0]);
      const says = (key, rest = '') =>
        new RegExp(`^${texts[key].replace(/[.?()]/g, '\\$&').replace(/{{\w+}}/g, '.+')}${rest}$`);
      for (const [key, ...moves] of WALK) {
        for (const move of moves) await move({ ...app, says });
        // This also waits for a menu or a sheet to stop moving.
        await app.text(says(key)).first().scrollIntoViewIfNeeded();
        const faults = await page.evaluate(textFaults, Object.keys(english));
        expect
          .soft(
            faults.filter((fault) => fault !== LONG_NAME),
            key
          )
          .toEqual([]);
        if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/${tag}/${key}.png` });
      }
    });
  });
}
