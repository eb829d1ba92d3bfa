import fc from 'fast-check';

import { splitReason } from './highlights';

test('marks each highlight that the reason holds', () => {
  const segments = splitReason({
    reason: 'Dry wit (and a heist).',
    highlights: ['(and a heist)', 'absent', 'Dry wit', 'wit'],
  });

  expect(
    segments
      .filter(segment => segment.isHighlighted)
      .map(segment => segment.text),
  ).toEqual(['Dry wit', '(and a heist)']);
});

test('never changes the reason’s text', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'b', ' ', '.'),
  });
  fc.assert(
    fc.property(
      textArbitrary,
      fc.array(textArbitrary),
      (reason, highlights) =>
        splitReason({ reason, highlights })
          .map(segment => segment.text)
          .join('') === reason,
    ),
    { seed: 1 },
  );
});
