import { GatheringPage } from '@/features/gatherings/GatheringPage';
import { routeById } from '@/features/shell/routeById';

export default routeById(GatheringPage);
