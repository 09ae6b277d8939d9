import fc from 'fast-check';

import { findNameError, getNextNumberedName, listAncestorPrefixes } from '../objectKey';
import { sanitizeObjectName } from '../objectName';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 1000 };
// The platform's rule for a key, without the slash.
const PLATFORM_NAME = /^[A-Za-z0-9_!.*'() &$=@;:+,?-]+$/;
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }), fc.string());

describe('sanitizeObjectName', () => {
  it.each([
    ['größe 表.png', 'grosse Biao.png'],
    ['Invoice #12 [final].pdf', 'Invoice 12 (final).pdf'],
    ['re\u0301sume\u0301.docx', 'resume.docx'],
    ['Отчёт.tar.gz', 'Otchyot.tar.gz'],
    ['Screenshot at 9.41.00\u202fAM.png', 'Screenshot at 9.41.00 AM.png'],
    ['“Draft” – 50%.txt', "'Draft' - 50_.txt"],
    ['ＩＭＧ＿０１．ＪＰＧ', 'IMG_01.JPG'],
    ['🎉🎉.gif', 'file.gif'],
    ['../up.txt', '.._up.txt'],
    ['..', 'file'],
    ['.emptyFolderPlaceholder', 'file.emptyFolderPlaceholder'],
  ])('turns %s into %s', (fileName, expectedName) => {
    expect(sanitizeObjectName(fileName)).toBe(expectedName);
  });

  it.each(['a+b & c?.txt', '.env', 'two  spaces.txt', "it's (1).JPG", '---.png'])('leaves %s unchanged', (fileName) => {
    expect(sanitizeObjectName(fileName)).toBe(fileName);
  });

  it('returns a name that the platform and the form accept, for any text', () => {
    fc.assert(
      fc.property(anyText, (fileName) => {
        const name = sanitizeObjectName(fileName);
        return PLATFORM_NAME.test(name) && findNameError(name) === null;
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the extension, for any stem', () => {
    fc.assert(
      fc.property(anyText, (stem) => sanitizeObjectName(`${stem}.png`).endsWith('.png')),
      PROPERTY_OPTIONS,
    );
  });

  it('shortens the stem and not the extension when transliteration makes a name too long', () => {
    expect(sanitizeObjectName(`${'表'.repeat(80)}.png`)).toMatch(/^[Biao ]{251}\.png$/);
  });
});

describe('findNameError', () => {
  it('names each rejected character once', () => {
    expect(findNameError('gro\u0308#ß#/')).toBe("Storage doesn't allow these in a name: o\u0308 # ß /");
  });

  it('describes a character that cannot be seen', () => {
    expect(findNameError('a\u200bb')).toContain('(hidden character)');
  });
});

describe('getNextNumberedName', () => {
  it.each([
    ['a.png', 'a (1).png'],
    ['a (9).png', 'a (10).png'],
    ['report (2026).pdf', 'report (2026) (1).pdf'],
    ['dump.tar.gz', 'dump (1).tar.gz'],
    ['.env', '.env (1)'],
  ])('turns %s into %s', (name, expectedName) => {
    expect(getNextNumberedName(name)).toBe(expectedName);
  });
});

describe('listAncestorPrefixes', () => {
  it('keeps the empty segments of leading and doubled slashes', () => {
    expect(listAncestorPrefixes('/a//')).toEqual(['', '/', '/a/', '/a//']);
  });
});
