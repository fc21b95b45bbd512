export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';
export { RootNavigator as default } from '@/components/navigation/RootNavigator';

/** Puts the tabs under a screen that a link opened, so Back navigates to Home. */
export const unstable_settings = { anchor: '(tabs)' };
