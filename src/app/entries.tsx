import { EntriesScreen } from '@/features/people/EntriesScreen';
import { routeById } from '@/features/shell/routeById';

export default routeById(EntriesScreen);
