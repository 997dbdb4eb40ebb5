import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { photoFiles } from '@/services/photoFiles';

/** The address at which a stored photo can be drawn. */
export function usePhotoUri(name: string | null): UseQueryResult<string | null> {
  return useQuery({ queryKey: ['photo', name], queryFn: name ? () => photoFiles.uriOf(name) : skipToken });
}
