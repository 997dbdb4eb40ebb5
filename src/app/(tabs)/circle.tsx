export { CircleTab as default } from '@/features/circle/CircleTab';
