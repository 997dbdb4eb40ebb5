import { matchContact } from '@/domain/contacts';
import { toVCard } from '@/domain/vcard';

const contact = (id, name, ...phones) => ({ id, name, phones });
const ana = { name: 'Ana', phone: '+33 6 39 98 00 01', contactId: null };

test.each([
  ['no one alike', ana, [contact('1', 'Kai', '0639980002')], 'none'],
  ['the same phone written otherwise', ana, [contact('1', 'ANA', '0639980001')], 'sure 1'],
  [
    'the stored id under a new name',
    { ...ana, contactId: '1' },
    [contact('1', 'Mum', '0639980001')],
    'sure 1',
  ],
  ['a stored id that is now a stranger', { ...ana, contactId: '1' }, [contact('1', 'Kai')], 'doubtful 1'],
  ['a stored id that is gone', { ...ana, contactId: '9' }, [], 'none'],
  ['the name alone', ana, [contact('1', 'Ana')], 'doubtful 1'],
  ['the phone under another name', ana, [contact('1', 'Kai', '06 39 98 00 01')], 'doubtful 1'],
  [
    'a slash in the number',
    { ...ana, phone: '+49 7071/123456' },
    [contact('1', 'Ana', '+497071123456'), contact('2', 'Kai', '+49 7071/654321')],
    'sure 1',
  ],
  [
    'the second of two numbers',
    { ...ana, phone: '0199001234 / 0639980001' },
    [contact('1', 'Ana', '+33639980001')],
    'sure 1',
  ],
  ['several', ana, [contact('1', 'Ana', '0639980001'), contact('2', 'Kai', '0639980001')], 'doubtful 1 2'],
  ['two missing phones', { ...ana, phone: null }, [contact('1', 'Kai', '')], 'none'],
])('%s', (_title, person, contacts, expected) => {
  const match = matchContact(person, contacts, 'FR');
  expect(
    [match.kind, ...[match.contact ?? match.candidates ?? []].flat().map(({ id }) => id)].join(' '),
  ).toBe(expected);
});

test('a vCard escapes the parts of its structured name', () => {
  const lines = toVCard({ name: 'A\\; B, C', phone: '', email: '' }, 'https://example.com').split('\r\n');
  expect(lines).toContain('N:;A\\\\\\; B\\, C;;;');
  expect(lines).toContain('FN:A\\\\; B\\, C');
  expect(lines.filter((line) => /^(TEL|EMAIL)/.test(line))).toEqual([]);
});
