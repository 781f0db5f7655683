import { SYNC_LIMITS } from '@/constants/sync';
import { TEST_LOGINS } from '@/dev/backend/seeds';
import { LOCALE_TAGS } from '@/locales';
import english from '@/locales/en.json';
import { readTexts } from '@/locales/tools/catalogueFiles';
import book from '../fixtures/backups/format-1.json';
import { expect, test } from '../support/app';
import { portrait } from '../support/portrait';
import { expectAccessible } from '../support/axe';
import { textFaults } from '../support/textFaults';

const click = (role) => (key) => (app) => app.find(role, app.says(key)).first().click();
const [press, tab, item] = ['button', 'tab', 'menuitem'].map(click);
const tap = (key) => (app) => app.text(app.says(key)).first().click();
const see = (key) => (app) => app.see(app.says(key));
const type = (key, text) => (app) => app.field(app.says(key)).first().fill(text);
const openRange = (app) => app.press(app.says('analytics.range', ':.*'));
const upload = (key, file) => (app) => app.upload(app.says(key), file);
const thumbnail = (app, stage) => app.find('button', app.says(`photos.stages.${stage}`, ', .*')).first();
const openPhoto = (stage) => (app) => thumbnail(app, stage).click();
const addPhoto = (stage) => async (app) => {
  await app.upload(app.says(`photos.choose.${stage}`), await portrait(app.page));
  await expect(thumbnail(app, stage)).toBeVisible();
};
const openGallery = (app) => app.press(app.says('photos.title', '.*'));
const loadSampleBook = (app) => app.loadSampleBook();
const openElena = (app) => app.press(/Elena/);
const openChloe = (app) => app.press(/Chloé/);
const [back, cancel] = ['common.back', 'common.cancel'].map(press);
const { email, password } = TEST_LOGINS.pro;

/** Two clients, and a title, a nameless row and a double to skip. */
const SHEET = {
  name: 'salon.csv',
  bytes: 'My clients\n\nName;Phone;Birthday\nAda;555 0101;03/04/1990\n;555 0102;\nAda;555 0101;03/04/1990\nBea;;\n',
};

/** Brings an earlier version, a deleted client who still has visits, a damaged record and one too large to sync. */
const [deletedClient, ...clients] = book.clients;
const BACKUP = {
  name: 'backup.json',
  bytes: JSON.stringify({
    ...book,
    profile: undefined,
    clients: [{ ...deletedClient, deletedAt: deletedClient.updatedAt }, ...clients],
    careAdvice: [{}, { ...book.careAdvice[0], padding: 'x'.repeat(SYNC_LIMITS.dataBytes) }],
  }),
};

/** A row for each screen: the key of a text that shows it has arrived, then the moves to it from the row above. */
const WALK = [
  ['clients.empty'],
  ['validation.name', press('clients.add'), press('common.save')],
  ['clients.sorts.name', cancel, loadSampleBook],
  ['card.lastFormula', openElena],
  ['card.delete', press('card.actions')],
  ['card.deleteQuestion', item('card.delete')],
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
  ['visit.copiedFrom', cancel, tab('card.overview'), press('visit.repeat')],
  ['rescale.apply', press('rescale.title')],
  ['typing.hint', press('typing.title')],
  ['typing.question', type('typing.field', '7/0 + 7/3 1:2, 20%')],
  ['typing.keptInNote', press('typing.answers.proportion')],
  ['photos.emptyHint', cancel, press('form.discard.yes'), openGallery],
  ['photos.stages.after', back, press('visit.repeat'), addPhoto('before'), addPhoto('after')],
  ['photos.library', press('common.save'), see('card.lastFormula'), openGallery],
  ['photos.compare', openPhoto('after')],
  ['photos.showOne', press('photos.compare')],
  ['merge.hint', back, back, press('card.actions'), item('merge.title')],
  ['merge.question', openChloe],
  ['allergy.allergyIs', cancel, back, back, openChloe],
  ['allergy.cautions', tap('allergy.allergyIs')],
  ['allergy.results.pending', press('records.allergyTests.new')],
  ['allergy.results.noReaction', type('care.product', 'Majirel 6.1'), press('common.save'), see('allergy.cautions')],
  ['allergy.kinds.keratin', press('records.cautions.new')],
  ['common.undo', cancel, back, press('card.actions'), item('card.delete'), press('common.delete')],
  ['pro.haveCode', tab('analytics.title')],
  ['settings.theme', tab('more.title')],
  ['settings.language', tap('settings.language')],
  ['settings.units.ml', press('common.close'), tap('settings.unit')],
  ['profile.city', tap('settings.units.ml'), tap('profile.hint')],
  ['export.csv.button', cancel, tap('export.title')],
  ['deleted.with', back, tap('deleted.title')],
  ['sync.hints.signedOut', back, tap('sync.title')],
  ['recovered.emptyHint', tap('recovered.title')],
  ['setAside.emptyHint', back, tap('setAside.title')],
  ['auth.welcome', back, back, tap('auth.signIn')],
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
  ['sync.hints.synced', back, tap('sync.title')],
  ['import.clientsHint', back, tap('import.title')],
  ['import.dateOrder', upload('import.chooseFile', SHEET)],
  ['import.skipped'],
  ['restore.unreadable', back, tap('import.title'), upload('restore.chooseFile', BACKUP)],
  ['recovered.hint', press('restore.start')],
  ['sync.hints.setAside', tab('more.title'), tap('sync.title')],
  ['versions.restore', tap('versions.title')],
  ['recovered.keep', back, tap('recovered.title')],
  ['setAside.reasons.too_large', back, tap('setAside.title')],
  ['analytics.takings', back, back, tab('analytics.title'), press('analytics.earlier')],
  ['analytics.topDyes', press('analytics.periods.year'), press('analytics.earlier')],
  ['analytics.from', openRange],
];

const MS_PER_SCREEN = 15_000;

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
      test.setTimeout(WALK.length * MS_PER_SCREEN);
      const texts = readTexts('locales', tag.split('-')[0]);
      const says = (key, rest = '') =>
        new RegExp(
          `^${texts[key]
            .replace(/[.?()]/g, '\\$&')
            .replace(/\s/g, '\\s')
            .replace(/{{\w+}}/g, '.+')}${rest}$`
        );
      // The example is the placeholder of a field with several lines, so it wraps.
      const allowed = [LONG_NAME, `cut off: ${texts['typing.example']}`];
      for (const [key, ...moves] of WALK) {
        for (const move of moves) await move({ ...app, says });
        // This also waits for a menu or a sheet to stop moving.
        await app.text(says(key)).first().scrollIntoViewIfNeeded();
        const faults = await page.evaluate(textFaults, Object.keys(english));
        expect
          .soft(
            faults.filter((fault) => !allowed.includes(fault)),
            key
          )
          .toEqual([]);
        if (tag === 'en-US') await expectAccessible(app, says(key));
        if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/${tag}/${key}.png` });
      }
    });
  });
}
