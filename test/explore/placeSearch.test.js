import * as fc from 'fast-check';

import { createPlaceSearch } from '../../explore/services/placeSearch.js';

function buildSummary(name, overrides) {
  const location = { town: 'Ubud', countryCode: 'ID', lat: -8.5, lng: 115.26 };
  return { id: name, name, category: 'restaurant', impactTags: [], ...location, ...overrides };
}

function searchNames(summaries, queryText, options) {
  return createPlaceSearch(summaries)(queryText, options).map((summary) => summary.name);
}

const QUERIES_BY_NAME = {
  'Café São João': ['cafe sao joao', 'JOÃO café', 'cfe sao joao', 'cafe in ubud'],
  "Nina's Kitchen": ["nina's", 'nina’s', 'ninaʼs', 'ninas'],
  'Eco-Lodge Andino': ['ecolodge', 'eco lodge', 'eco-lodge', 'ecolodeg'],
  'Bed & Bike': ['bed and bike', 'bed&bike'],
  'Saint Olav Bryggerøst': ['st olav', 'bryggerost'],
  'Straßenküche Łódź': ['strassenkuche lodz'],
  'Işık Evi': ['isik', 'IŞIK'],
  京都町家民宿: ['民宿', '町家', '京都町屋', '宿'],
  ゲストハウス: ['ｹﾞｽﾄ'],
  한옥게스트하우스: ['게스트', '게스투하우스'],
  'Οδός Ελιάς': ['ΟΔΟΣ', 'ελιας', 'ελαις'],
  'Зелёный дом': ['зеленый', 'зиленый дом'],
  'مَطْعَم الأُسرة': ['مطعم', 'الاسره', 'مطغم الاسرة'],
  'हरित आश्रम': ['आश्रम', 'आस्रम'],
};
const SUMMARIES = Object.keys(QUERIES_BY_NAME).map((name) => buildSummary(name));

describe('matching', () => {
  const cases = Object.entries(QUERIES_BY_NAME).flatMap(([name, queries]) =>
    queries.map((queryText) => [queryText, name]),
  );

  test.each(cases)('"%s" finds only "%s"', (queryText, name) => {
    expect(searchNames(SUMMARIES, queryText)).toEqual([name]);
  });

  test.each(['united kingdom', 'royaume-uni', 'UK', 'scotland', 'glencoe', 'bunkhouse, glenco'])(
    '"%s" finds a place by its location',
    (queryText) => {
      const summary = buildSummary('Bunkhouse', { town: 'Glencoe', countryCode: 'GB' });

      expect(searchNames([...SUMMARIES, summary], queryText)).toEqual(['Bunkhouse']);
    },
  );

  test.each(['', '  ', '(*', 'zzzzzz', 'kitchen andino', 'constructor', 'x'.repeat(100_000)])(
    'query %# finds nothing',
    (queryText) => {
      expect(searchNames(SUMMARIES, queryText)).toEqual([]);
    },
  );

  test('a correctly spelled word does not also find similar words', () => {
    expect(searchNames([buildSummary('Lime Tree'), buildSummary('Lima Walks')], 'lima')).toEqual([
      'Lima Walks',
    ]);
  });

  test('a typo that spells another real word is forgiven', () => {
    expect(
      searchNames([buildSummary('Green Farm'), buildSummary('Art Form')], 'green form'),
    ).toEqual(['Green Farm']);
  });

  test('any single edit of a name finds it, in any script', () => {
    const names = fc.constantFrom(
      'Eco-Lodge Andino',
      'Café São João',
      '京都町家民宿',
      'Зелёный дом',
      'Οδός Ελιάς',
    );
    const edits = fc.constantFrom(
      (rest) => rest.slice(1),
      (rest) => `q${rest}`,
      (rest) => `q${rest.slice(1)}`,
      (rest) => rest.charAt(1) + rest.charAt(0) + rest.slice(2),
    );
    const property = fc.property(names, edits, fc.nat(), (name, applyEdit, position) => {
      const index = position % name.length;
      expect(searchNames(SUMMARIES, name.slice(0, index) + applyEdit(name.slice(index)))).toContain(
        name,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 600 });
  });

  test('any text finds the place that has it in its name', () => {
    const property = fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.string(),
      (text, asciiText) => {
        const name = `Inn ${text}${asciiText}`;
        expect(searchNames([buildSummary(name)], name)).toEqual([name]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('ranking', () => {
  const origin = { lat: 0, lng: 0 };

  test('puts the whole name before a word, a word start and an inner match, at any distance', () => {
    const names = ['Rosemary', 'Primrose', 'Rose Garden', 'Rose'];
    const summaries = names.map((name, index) => buildSummary(name, { lat: index, lng: 0 }));

    expect(searchNames(summaries, 'rose', { origin })).toEqual([
      'Rose',
      'Rose Garden',
      'Rosemary',
      'Primrose',
    ]);
  });

  test('orders equally good matches by distance', () => {
    const summaries = [buildSummary('Cafe Far'), buildSummary('Nearby Cafe', { lat: 1, lng: 1 })];

    expect(searchNames(summaries, 'cafe', { origin })).toEqual(['Nearby Cafe', 'Cafe Far']);
  });

  test("puts a town's places before places that are only named after it", () => {
    const summaries = [
      buildSummary('Paris Bakery', origin),
      buildSummary('La Ruche', { town: 'Paris' }),
    ];

    expect(searchNames(summaries, 'paris', { origin })).toEqual(['La Ruche', 'Paris Bakery']);
  });
});

describe('filters', () => {
  const summaries = [
    buildSummary('Far Farm', { category: 'activity', impactTags: ['organic', 'regional'] }),
    buildSummary('Near Farm', { category: 'activity', impactTags: ['organic'], lng: 1 }),
    buildSummary('Farm Kitchen'),
  ];

  test('a category narrows the matches', () => {
    expect(searchNames(summaries, 'farm', { category: 'restaurant' })).toEqual(['Farm Kitchen']);
  });

  test('a place needs every selected impact tag', () => {
    expect(searchNames(summaries, 'farm', { impactTags: ['organic', 'regional'] })).toEqual([
      'Far Farm',
    ]);
  });

  test('an empty query returns the filtered places by distance', () => {
    expect(
      searchNames(summaries, '', { category: 'activity', origin: { lat: 0, lng: 0 } }),
    ).toEqual(['Near Farm', 'Far Farm']);
  });
});
