export { FocusSetupScreen as default } from '@/features/focus';
