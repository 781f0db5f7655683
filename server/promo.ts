import { parseArgs } from 'node:util';
import { daysAfter } from '@/helpers/calendarDay';
import { runCommand } from './command';
import { openDatabase } from './db/database';
import { createPromoCode } from './entitlements/promoCodes';
import { createLog } from './log';
import { databaseSettings, type Environment, readSettings, SettingError, wholeNumber } from './settings';

const term = wholeNumber(1, 36_500);
const promoSettings = databaseSettings.extend({ '--days': term, '--redeem-within': term.optional() });

function readArguments(): Environment {
  try {
    const { values } = parseArgs({ options: { days: { type: 'string' }, 'redeem-within': { type: 'string' } } });
    return { '--days': values.days, '--redeem-within': values['redeem-within'] };
  } catch {
    throw new SettingError('Usage: promo --days DAYS [--redeem-within DAYS]');
  }
}

runCommand(async () => {
  const settings = readSettings(promoSettings, { ...process.env, ...readArguments() });
  const { '--days': days, '--redeem-within': within } = settings;
  const expiresAt = within ? daysAfter(new Date(), within) : null;

  const db = await openDatabase(settings.DATABASE_URL, createLog(process.stderr));
  const code = await createPromoCode(db, { days, expiresAt });
  await db.$client.end();

  const deadline = expiresAt ? `until ${expiresAt.toISOString()}` : 'at any time';
  console.log(`A ${days}-day Pro code. It can be redeemed once, ${deadline}:\n${code}`);
});
