export { AppRoot as default } from '@/features/shell/AppRoot';
export { Crashed as ErrorBoundary } from '@/features/shell/Trouble';

// A page opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
