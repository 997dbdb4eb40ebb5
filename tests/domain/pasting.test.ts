import * as fc from 'fast-check';
import { fitChange } from '@/domain/pasting';

test('a paste is cut at its own end, between characters, and what was there stays', () => {
  const text = (...units) => fc.array(fc.constantFrom(...units), { maxLength: 12 });
  fc.assert(
    fc.property(text('a', '🐝'), text('x', '🐞'), text('b', '🐜'), fc.nat(8), (start, pasted, end, room) => {
      const limit = start.length + end.length + room;
      expect(fitChange([...start, ...end].join(''), [...start, ...pasted, ...end].join(''), limit)).toEqual({
        text: [...start, ...pasted.slice(0, room), ...end].join(''),
        leftOut: Math.max(0, pasted.length - room),
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});
