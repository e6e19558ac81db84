import { parseGroupName } from './group';

describe('parseGroupName', () => {
  it('trims the name and keeps its case and width', () => {
    expect(parseGroupName('\u3000ﾚｼﾋﾟ Ideas ').name).toBe('ﾚｼﾋﾟ Ideas');
  });

  it('accepts 40 code points', () => {
    expect(parseGroupName('🍞'.repeat(40)).name).toBe('🍞'.repeat(40));
  });

  it.each([
    ['no character', '', 'EmptyName'],
    ['only whitespace', ' \u3000\n', 'EmptyName'],
    ['only invisible characters', '\u200B \u3164', 'EmptyName'],
    ['41 code points', 'a'.repeat(41), 'NameTooLong'],
  ])('refuses a name with %s', (_description, input, kind) => {
    expect(() => parseGroupName(input)).toThrow(expect.objectContaining({ kind }));
  });
});
