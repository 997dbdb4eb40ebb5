import { PersonPage } from '@/features/people/PersonPage';
import { routeById } from '@/features/shell/routeById';

export default routeById(PersonPage);
