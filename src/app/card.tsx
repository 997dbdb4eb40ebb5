export { CardScreen as default } from '@/features/settings/CardScreen';
