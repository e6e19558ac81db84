const ZERO_WIDTH_JOINER = '\u200D';

/** Accents, variation selectors, half-width voicing marks, skin tones and the parts of an emoji. */
const CHARACTER_CONTINUATION = /^(?:[\p{M}ﾞﾟ\u{1F3FB}-\u{1F3FF}]|\u200D.?)*/u;

/**
 * Moves `index` forward when it is inside a character as the user perceives it. This approximates
 * `Intl.Segmenter`, which Hermes lacks.
 */
export function alignToCharacter(text: string, index: number): number {
  const codePointIndex = /[\uDC00-\uDFFF]/.test(text.charAt(index)) ? index + 1 : index;
  const start =
    text[codePointIndex - 1] === ZERO_WIDTH_JOINER ? codePointIndex - 1 : codePointIndex;
  return start + (text.slice(start).match(CHARACTER_CONTINUATION)?.[0].length ?? 0);
}
