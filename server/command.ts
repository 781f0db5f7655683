import { SettingError } from './settings';

/** Runs an entry point. A mistake in the settings is told plainly, without a stack. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SettingError ? error.message : error);
    process.exit(1);
  });
}

export function onShutdown(stop: () => unknown): void {
  process.on('SIGINT', stop).on('SIGTERM', stop);
}
