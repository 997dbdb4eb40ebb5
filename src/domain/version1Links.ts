import { dayOf } from './calendar';
import type { Gathering, Meeting, Timestamp } from './model';

interface PlaceLink {
  personId: string;
  placeId: string;
  firstMetAt: Timestamp;
  lastMetAt: Timestamp;
  metCount: number;
}

interface Links {
  personPlaces: PlaceLink[];
  gatheringPersons: { gatheringId: string; personId: string; linkedAt: Timestamp }[];
  gatherings: Pick<Gathering, 'id' | 'placeId' | 'endedAt'>[];
}

const timed = (personId: string, metAt: Timestamp, placeId: string | null): Meeting => ({
  personId,
  day: dayOf(metAt),
  metAt,
  isTimed: true,
  gatheringId: null,
  placeId,
  undatedDays: 0,
});

const countDays = (meetings: Meeting[]): number => new Set(meetings.map(({ day }) => day)).size;

function firstAndLast({ personId, placeId, firstMetAt, lastMetAt, metCount }: PlaceLink): Meeting[] {
  const last = timed(personId, lastMetAt, placeId);
  if (firstMetAt === lastMetAt) return [last];
  const first = timed(personId, firstMetAt, placeId);
  // In another time zone, one day's two meetings can seem to be on two.
  return [metCount === 1 ? { ...first, day: last.day } : first, last];
}

/**
 * The meetings behind the links of database 1 and export 1, which kept a count and two dates for
 * each place. Every place keeps its counts and its order.
 */
export function meetingsFromLinks({ personPlaces, gatheringPersons, gatherings }: Links): Meeting[] {
  const gatheringById = new Map(gatherings.map((gathering) => [gathering.id, gathering]));
  const atPlaces = new Map(
    personPlaces.map((link) => [`${link.personId} ${link.placeId}`, { link, visits: firstAndLast(link) }]),
  );
  const placeless: Meeting[] = [];

  for (const { gatheringId, personId, linkedAt } of gatheringPersons) {
    const { placeId = null, endedAt = null } = gatheringById.get(gatheringId) ?? {};
    const { link, visits = [] } = atPlaces.get(`${personId} ${placeId}`) ?? {};
    const known = visits.find((visit) => visit.metAt === linkedAt && visit.gatheringId === null);
    const meeting = known ?? timed(personId, linkedAt, placeId);
    meeting.gatheringId = gatheringId;
    if (!known) {
      const wasCounted =
        link &&
        link.firstMetAt <= linkedAt &&
        linkedAt <= link.lastMetAt &&
        countDays([...visits, meeting]) <= link.metCount;
      if (!wasCounted) meeting.placeId = null;
      (wasCounted ? visits : placeless).push(meeting);
    }
    // A guest added after the end belongs on the last day, where that cannot change a count.
    const canMove = meeting.placeId === null || (link?.metCount === 1 && visits.length === 1);
    if (canMove && endedAt !== null && linkedAt > endedAt) {
      Object.assign(meeting, { day: dayOf(endedAt), isTimed: false });
    }
  }

  const withUndated = [...atPlaces.values()].flatMap(({ link, visits }) => {
    const undatedDays = link.metCount - countDays(visits);
    const rest = { ...timed(link.personId, link.firstMetAt, link.placeId), day: null, isTimed: false };
    return undatedDays > 0 ? [...visits, { ...rest, undatedDays }] : visits;
  });
  return [...withUndated, ...placeless].sort((a, b) => Number(a.metAt > b.metAt) - Number(a.metAt < b.metAt));
}
