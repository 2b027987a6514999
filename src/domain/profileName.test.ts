import fc from 'fast-check';
import {normalizeProfileName, validateProfileName} from './profileName';

describe('validateProfileName', () => {
  it.each(['', ' ', '.', '\t\n', '- -', '\u{1F600}', '\u200b'])(
    'rejects %j, which has no letter or digit',
    name => expect(validateProfileName(name, [])).toBe('empty'),
  );

  it.each(['A', '7', 'Ștefan', 'Мария', '李明', 'مريم', '<b>Ana</b>'])(
    'accepts %j',
    name => expect(validateProfileName(name, [])).toBeNull(),
  );

  it('rejects 21 characters', () => {
    expect(validateProfileName('a'.repeat(21), [])).toBe('tooLong');
  });

  it.each([
    ['a combining mark with its letter', 'a\u0306'.repeat(20)],
    ['a surrogate pair', '\u{20BB7}'.repeat(20)],
    ['a run of spaces', `  ${'a'.repeat(10)}     ${'b'.repeat(9)} `],
  ])('counts %s as one character', (_title, name) => {
    expect(validateProfileName(name, [])).toBeNull();
  });

  it.each([
    [' ana ', 'Ana'],
    ['Ana   Maria', 'ana maria'],
    ['\u015etefăni\u0163ă', 'Ștefăniță'],
    ['Ma\u0306lina', 'MĂLINA'],
  ])('treats %j as a duplicate of %j', (name, existingName) => {
    expect(validateProfileName(name, [existingName])).toBe('duplicate');
  });

  it('treats names that differ in a diacritic as distinct', () => {
    expect(validateProfileName('Stefan', ['Ștefan'])).toBeNull();
  });

  it('never accepts a name beside its stored form', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), name => {
        expect(
          validateProfileName(name, [normalizeProfileName(name)]),
        ).not.toBeNull();
      }),
      {seed: 1},
    );
  });
});
