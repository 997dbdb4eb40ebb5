import { PlacePage } from '@/features/places/PlacePage';
import { routeById } from '@/features/shell/routeById';

export default routeById(PlacePage);
