import {foldText, normalizeMultilineText, normalizeText} from './text';

describe('normalizeText', () => {
  it('collapses whitespace', () => {
    expect(normalizeText('  Mary \n\tAnn ')).toBe('Mary Ann');
  });

  it('composes accents', () => {
    expect(normalizeText('Zoe\u0308')).toBe('Zo\u00eb');
  });

  it('removes NUL and lone surrogates but keeps emoji', () => {
    expect(normalizeText('a\u0000b\ud83d 🐮')).toBe('ab 🐮');
  });
});

describe('normalizeMultilineText', () => {
  it('keeps line breaks as line feeds', () => {
    expect(normalizeMultilineText('one\r\ntwo\n')).toBe('one\ntwo');
  });
});

describe('foldText', () => {
  it('ignores case and accents', () => {
    expect(foldText(' CAFÉ ')).toBe('cafe');
  });
});
