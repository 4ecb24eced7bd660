export { SleepSetupScreen as default } from '@/features/sleep';
