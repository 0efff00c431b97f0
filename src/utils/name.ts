import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Result } from './result';
import { MAX_NAME_LENGTH } from '../constants/limits';

export type NameErrorCode = 'name_empty' | 'name_too_long';

const WHITESPACE_AND_CONTROL_CHARACTERS = /[\s\p{Cc}]+/gu;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Normalizes a tracker or area name. Length is counted in graphemes, so an emoji counts as 1. */
export function parseName(input: string): Result<string, NameErrorCode> {
  const name = input.normalize('NFC').replace(WHITESPACE_AND_CONTROL_CHARACTERS, ' ').trim();
  if (!VISIBLE_CHARACTER.test(name)) return { ok: false, code: 'name_empty' };
  if (countGraphemes(name) > MAX_NAME_LENGTH) return { ok: false, code: 'name_too_long' };
  return { ok: true, value: name };
}
