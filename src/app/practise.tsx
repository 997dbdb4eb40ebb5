import { MemoryGame } from '@/features/gatherings/MemoryGame';
import { routeById } from '@/features/shell/routeById';

export default routeById(MemoryGame);
