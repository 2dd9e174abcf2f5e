export { RecoveryScreen as ErrorBoundary } from '~/components/layout/recovery-screen';
export { RootLayout as default } from '~/components/layout/root-layout';
