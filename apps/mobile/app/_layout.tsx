export { ErrorScreen as ErrorBoundary } from '../src/application/error-screen';
export { default } from '../src/application/navigation/root-layout';

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
