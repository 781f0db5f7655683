import { runCommand } from './command';
import { openDatabase } from './db/database';
import { createLog } from './log';
import { databaseSettings, readSettings, SettingError } from './settings';
import { renewEpochs } from './sync/epochs';

runCommand(async () => {
  if (process.argv.length > 2) throw new SettingError('Usage: epoch\nRun it after restoring the database.');
  const settings = readSettings(databaseSettings, process.env);

  const db = await openDatabase(settings.DATABASE_URL, createLog(process.stderr));
  const renewed = await renewEpochs(db);
  await db.$client.end();

  console.log(`Accounts with a new epoch: ${renewed}. Their devices will send and fetch everything again.`);
});
