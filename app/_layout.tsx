export { AppLayout as default } from '@/features/navigation';
export { RenderErrorScreen as ErrorBoundary } from '@/shared/components/RenderErrorScreen';

/** The Pond is always at the bottom of the stack. */
export const unstable_settings = { anchor: 'index' };
