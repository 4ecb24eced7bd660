export { PondScreen as default } from '@/features/home';
