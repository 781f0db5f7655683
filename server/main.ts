import { onShutdown, runCommand } from './command';
import { createLog } from './log';
import { smtpMailer } from './mail/mailer';
import { publisherAdapters } from './publisherSettings';
import { productionSettings, readSettings } from './settings';
import { startServer } from './start';

runCommand(async () => {
  const settings = readSettings(productionSettings, process.env);
  const adapters = {
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    now: () => new Date(),
    ...publisherAdapters(process.env),
  };
  const server = await startServer({ settings, adapters, log: createLog() });
  onShutdown(server.stop);
});
