export { RunningScreen as default } from '@/features/navigation';
