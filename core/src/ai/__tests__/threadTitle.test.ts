import { createThreadTitle } from '../threadTitle';

test.each([
  ['joins lines', ' Is this\n\nnormal? ', 'Is this normal?'],
  ['truncates at a word boundary', `${'a'.repeat(66)} cramps`, `${'a'.repeat(66)}…`],
  ['never splits a surrogate pair', `a${'🙂'.repeat(80)}`, `a${'🙂'.repeat(69)}…`],
])('a title %s', (_name, question, expected) => {
  expect(createThreadTitle(question)).toBe(expected);
});
