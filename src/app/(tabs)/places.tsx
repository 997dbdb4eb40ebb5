export { PlacesTab as default } from '@/features/places/PlacesTab';
