export { GatheringsTab as default } from '@/features/gatherings/GatheringsTab';
