import { memoryNotebook } from './memoryNotebook';

/** Importing this swaps the phone's services for stand-ins, and gives each test an empty notebook. */
export const phone = { kit: null, useShortcut: null, isLaunchedByShortcut: false };
const mockPhone = phone;

jest.mock('@/services/speech', () => jest.requireActual('@/services/speech.standin'));
jest.mock('@/services/notifications', () => jest.requireActual('@/services/notifications.standin'));
jest.mock('@/services/contacts', () => jest.requireActual('@/services/contacts.standin'));
jest.mock('@/services/haptics', () => ({ feel: jest.fn() }));
jest.mock('@/services/ids', () => ({ newId: () => mockPhone.kit.newId() }));
jest.mock('@/services/zips', () => ({ zips: { clearLeftovers() {} } }));
jest.mock('@/services/photoPicker', () => ({ recoverPhoto: jest.fn(async () => null) }));
jest.mock('@/services/photoFiles', () => ({
  photoFiles: { adopt: jest.fn(), discardTemporary() {}, uriOf: async (name) => name },
}));
jest.mock('@/services/iconShortcut', () => ({
  onIconShortcut(listener) {
    if (mockPhone.isLaunchedByShortcut) listener();
    mockPhone.useShortcut = listener;
  },
}));
jest.mock('@/widgets/captureWidget', () => ({ installCaptureWidget() {} }));
jest.mock('@/services/sqlite', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// Opens a moment after the first render, as the real database does.
jest.mock('@/state/useOpenNotebook', () => ({
  useOpenNotebook() {
    const { useEffect, useState } = jest.requireActual('react');
    const [opening, setOpening] = useState({ status: 'opening' });
    useEffect(
      () => void setTimeout(() => setOpening({ status: 'open', notebook: mockPhone.kit.notebook }), 20),
      [],
    );
    return opening;
  },
}));

beforeEach(async () => {
  jest.useRealTimers();
  Object.assign(phone, { kit: await memoryNotebook(), isLaunchedByShortcut: false });
});
