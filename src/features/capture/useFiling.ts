import { useState } from 'react';
import type { Gathering, Named } from '@/domain/model';

export interface Filing {
  gathering: Named | null;
  gatheringPlace: Named | null;
  leaveOut(part: 'gathering' | 'gatheringPlace'): void;
  /** Ends the exceptions, which hold for one capture. */
  reset(): void;
}

/** Where the gathering files a capture, less what the user has taken off this one. */
export function useFiling(gathering: Gathering | null): Filing {
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const place = gathering?.placeId ? { id: gathering.placeId, name: gathering.placeName ?? '' } : null;
  return {
    gathering: leftOut.includes('gathering') ? null : gathering,
    gatheringPlace: leftOut.includes('gatheringPlace') ? null : place,
    leaveOut: (part) => setLeftOut((parts) => [...parts, part]),
    reset: () => setLeftOut([]),
  };
}
