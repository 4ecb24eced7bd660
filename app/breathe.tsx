export { BreatheSetupScreen as default } from '@/features/breathe';
