import { parseName } from '../name';

describe.each([
  { kind: 'letters', character: 'a' },
  { kind: 'CJK characters', character: '鍵' },
  { kind: 'letters with a combining accent', character: 'q\u0301' },
  { kind: 'joined emoji', character: '👩‍👩‍👧' },
  { kind: 'flags', character: '🇳🇿' },
])('a name of $kind', ({ character }) => {
  it.each([1, 30])('is accepted with a length of %i', (length) => {
    expect(parseName(character.repeat(length))).toEqual({
      ok: true,
      value: character.repeat(length),
    });
  });

  it('is refused with a length of 31', () => {
    expect(parseName(character.repeat(31))).toEqual({ ok: false, code: 'name_too_long' });
  });
});

it.each(['', '   ', '\n\t', '\u200b\u200d', '\u3164'])('refuses the invisible name %j', (input) => {
  expect(parseName(input)).toEqual({ ok: false, code: 'name_empty' });
});

it.each([
  [`  ${'a'.repeat(30)}  `, 'a'.repeat(30)],
  ['Car \n\u0000 keys', 'Car keys'],
  ['Cle\u0301s', 'Cl\u00e9s'],
  [`<b>"Bo's"</b> %_`, `<b>"Bo's"</b> %_`],
])('parses %j as %j', (input, expectedName) => {
  expect(parseName(input)).toEqual({ ok: true, value: expectedName });
});
