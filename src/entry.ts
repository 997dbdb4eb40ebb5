import 'expo-router/entry';
import { begin } from '@/features/shell/begin';

// The database and the fonts load on other threads while the router draws.
begin();
