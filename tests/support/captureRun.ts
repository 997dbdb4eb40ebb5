import { openCapture, stepCapture } from '../../src/domain/capture';
import { readCaptureLink } from '../../src/domain/captureLink';
import { draftChanges } from '../../src/domain/draftChanges';
import { createReader } from '../../src/domain/reader';

/** Opens the capture reducer on a real notebook, as the sheet does. */
export async function openSheet(kit, { gatheringId = null, placeId = null } = {}) {
  const { notebook, newId, today } = kit;
  const reader = createReader({ ...(await notebook.getVocabulary()), today: today(), region: 'GB' });
  const context = () => ({ today: today(), newId, reader });
  const start = {
    drafts: await notebook.listDrafts(),
    preset: await notebook.getPreset(gatheringId, placeId),
    venueId: gatheringId ?? placeId,
  };
  const sheet = {
    reader,
    state: openCapture(start, context()),
    get draft() {
      return sheet.state.draft;
    },
    async send(event) {
      const before = sheet.state;
      sheet.state = stepCapture(before, event, context());
      for (const [id, draft] of draftChanges(before, sheet.state))
        await notebook.keepDraft('capture', id, draft);
    },
    type: (field, text) => sheet.send({ type: 'typed', field, text }),
    link: (link) => sheet.send({ type: 'linked', link: readCaptureLink(link) }),
    async say(readings, field = 'name', selection = null) {
      await sheet.send({ type: 'micOn', target: { field, selection } });
      await sheet.send({ type: 'heard', readings: [readings].flat() });
    },
    /** `meanwhile` runs between the tap and storage's answer. */
    async save({ addsAnother = false, fails = false, meanwhile = async () => undefined } = {}) {
      const { draft } = sheet.state;
      await sheet.send({ type: 'submitted', addsAnother });
      await meanwhile();
      if (fails) return sheet.send({ type: 'saveFailed', draft, problem: 'The disk is full.' });
      const receipt = await notebook.saveCapture(draft);
      await sheet.send({ type: 'saved', receipt });
      return receipt;
    },
    async undo() {
      const { undoable } = sheet.state;
      const draft = undoable.kind === 'saved' ? await notebook.undoCapture(undoable.receipt) : undoable.draft;
      await sheet.send({ type: 'undone' });
      await sheet.send({ type: 'resumed', draft });
    },
  };
  return sheet;
}
