import { shiftDay } from '../../src/domain/calendar';
import { livedInNotebook } from './livedIn';

/** The lived-in notebook, where the person `CROWDED` has `count` more of everything. */
export const CROWDED = 'person-1';

export function crowdedNotebook(count) {
  const notebook = livedInNotebook();
  const personId = CROWDED;
  for (let index = 1; index <= count; index++) {
    const [id, day] = [`many-${index}`, shiftDay('2015-01-01', index)];
    const at = `${day}T12:00:00.000Z`;
    notebook.details.push({ id, personId, text: `Detail ${index}`, createdAt: at });
    notebook.giftIdeas.push({ id, personId, text: `Gift ${index}`, done: false });
    notebook.notes.push({ id, personId, body: `Note ${index}`, createdAt: at, updatedAt: at });
    notebook.connects.push({
      id,
      personId,
      type: 'call',
      occurredOn: day,
      stuck: `Call ${index}`,
      weight: 0.6,
    });
    notebook.tags.push({ id, label: `Tag ${index}` });
    notebook.personTags.push({ personId, tagId: id });
    notebook.places.push({ id, name: `Place ${index}`, kind: 'other', createdAt: at });
    notebook.gatherings.push({
      id,
      name: `Party ${index}`,
      placeId: id,
      startedAt: at,
      endedAt: at,
      state: 'ended',
    });
    notebook.meetings.push({
      personId,
      day,
      metAt: at,
      isTimed: false,
      gatheringId: id,
      placeId: id,
      undatedDays: 0,
    });
  }
  return notebook;
}
