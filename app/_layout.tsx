export { AppStack as default } from '@/feature/shell/AppStack';

/** A link straight to any screen still has the client list under it. */
export const unstable_settings = { anchor: '(tabs)' };
