import { buildAppIndex, searchApps } from './search';

function searchLabels(labels: string[], query: string): string[] {
  const index = buildAppIndex(labels.map((label) => ({ packageId: label, label })));
  return searchApps(index, query).map((app) => app.label);
}

describe('buildAppIndex', () => {
  it('sorts by label, ignoring case and accents', () => {
    expect(searchLabels(['Zoom', 'eBay', 'Éclair', 'Atlas'], '')).toEqual([
      'Atlas',
      'eBay',
      'Éclair',
      'Zoom',
    ]);
  });

  it('sorts numbers by value', () => {
    expect(searchLabels(['Radio 10', 'Radio 2'], '')).toEqual(['Radio 2', 'Radio 10']);
  });
});

describe('searchApps', () => {
  it.each([
    ['case', 'MAPS', 'Maps'],
    ['an accent in the label', 'cafe', 'Café Finder'],
    ['an accent in the query', 'mäps', 'Maps'],
    ['a decomposed accent', 'cafe\u0301', 'Café Finder'],
    ['stray spaces', '  café \u00a0 finder ', 'Café Finder'],
    ['a missing space', 'cafefinder', 'Café Finder'],
    ['word order', 'finder cafe', 'Café Finder'],
    ['Cyrillic case and accents', 'ЕЛКА', 'Ёлка'],
    ['Greek accents and the final sigma', 'ΚΑΙΡΟΣ', 'Καιρόσκοπος'],
    ['Turkish dotted and dotless i', 'isik', 'Işık'],
    ['a capital dotted I', 'istanbul', 'İstanbul'],
    ['the sharp s', 'strasse', 'Straße'],
    ['letters with a stroke', 'lodz', 'Łódź'],
    ['Vietnamese tones', 'dien thoai', 'Điện thoại'],
    ['Arabic vowel marks', 'قران', 'قُرْآن'],
    ['Hebrew points', 'שלום', 'שָׁלוֹם'],
    ['full-width letters', 'ｌｉｎｅ', 'LINE'],
    ['an ideographic space', '天気\u3000', '天気予報'],
    ['a soft hyphen', 'nachrichten', 'Nach\u00adrichten'],
  ])('ignores %s', (_, query, label) => {
    expect(searchLabels([label, 'Other'], query)).toEqual([label]);
  });

  it('lists labels that start with the query first', () => {
    expect(searchLabels(['Gmail', 'Mail'], 'mail')).toEqual(['Mail', 'Gmail']);
  });

  it('returns every app for a blank query', () => {
    expect(searchLabels(['Mail', 'Maps'], '   ')).toEqual(['Mail', 'Maps']);
  });

  it('treats pattern characters as text', () => {
    expect(searchLabels(['C++ Guide', 'Camera'], 'c++')).toEqual(['C++ Guide']);
  });
});
