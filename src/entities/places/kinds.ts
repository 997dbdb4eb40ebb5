import type { IconName } from '@/components/Icon';
import type { PlaceKind } from '@/domain/model';

export const KINDS: Record<PlaceKind, { label: string; icon: IconName }> = {
  city: { label: 'City', icon: 'business-outline' },
  church: { label: 'Church', icon: 'book-outline' },
  gym: { label: 'Gym', icon: 'barbell-outline' },
  cafe: { label: 'Café', icon: 'cafe-outline' },
  other: { label: 'Other', icon: 'location-outline' },
};
