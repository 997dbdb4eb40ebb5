export { CircleTab as default } from '@/features/shell/PersonTabs';
