import { parsePlacesCsv } from '../../scripts/importPlaces/parsePlacesCsv.js';

const DESCRIPTION = 'A family kitchen that trains young cooks.';
const HEADER = 'name,category,description,impactTags,lat,lng,address,town,countryCode,website';
const ROW = `Café São João,restaurant,${DESCRIPTION},organic;fair-trade,38.72,-9.14,,Lisboa,PT,`;
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;

const parseText = (text) => parsePlacesCsv(Buffer.from(text));

test('reads a row as a place with a stable id', async () => {
  const { places } = await parseText(CLEAN_FILE);

  expect(places).toEqual([
    {
      id: '738bbc3581fcee30e004',
      name: 'Café São João',
      category: 'restaurant',
      description: DESCRIPTION,
      impactTags: ['organic', 'fair-trade'],
      lat: 38.72,
      lng: -9.14,
      address: '',
      town: 'Lisboa',
      countryCode: 'PT',
      website: null,
      partnerUrl: null,
      photos: [],
    },
  ]);
});

test.each([
  [
    'semicolons and decimal commas',
    `${HEADER.replaceAll(',', ';')}\nCafé São João;restaurant;${DESCRIPTION};"organic;fair-trade";38,72;-9,14;;Lisboa;PT;`,
  ],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['a byte order mark', `\ufeff${CLEAN_FILE}`],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['an upper-case header', `${HEADER.toUpperCase()}\n${ROW}`],
  [
    'spelled-out headers',
    CLEAN_FILE.replace('impactTags,lat,lng', 'Impact tags,Latitude,Longitude'),
  ],
  ['empty rows', `\n${HEADER}\n,,,,\n\n${ROW}\n , ,\n`],
  ['a title', `"Our places, 2027\n\n${CLEAN_FILE}`],
  ['a repeated header', `${CLEAN_FILE}${HEADER}\n`],
  ['an unknown column', `source,${HEADER}\nsurvey,${ROW}`],
  [
    'padded and capitalised values',
    CLEAN_FILE.replace('restaurant', ' Restaurant ').replace('fair-trade', ' Fair trade'),
  ],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['a typographic minus', CLEAN_FILE.replace('-9.14', '−9.14')],
  ['a country name', CLEAN_FILE.replace('PT', 'Portugal')],
  ['N/A for an empty cell', `${HEADER}\n${ROW}N/A`],
])('a file with %s gives the same result as a clean one', async (_, text) => {
  expect(await parseText(text)).toEqual(await parseText(CLEAN_FILE));
});

test('keeps NA as the code of Namibia', async () => {
  const { places } = await parseText(CLEAN_FILE.replace('PT', 'NA'));

  expect(places[0].countryCode).toBe('NA');
});

test('counts a repeated row once', async () => {
  const { places, repeatedRows } = await parseText(CLEAN_FILE + ROW.toUpperCase());

  expect(places).toHaveLength(1);
  expect(repeatedRows).toEqual([{ line: 3, firstLine: 2 }]);
});

test.each([
  ['restaurant', 'bar', 'category', 'found "bar"'],
  ['38.72', '', 'lat', 'found an empty cell'],
  ['38.72', '138.72', 'lat', 'from -90 to 90'],
  ['38.72,-9.14', '0,0', 'lat', 'both 0'],
  ['organic', 'green', 'impactTags', 'any of local-owned'],
  ['PT', 'Congo', 'countryCode', 'two-letter'],
  ['38.72,-9.14', '38,72,-9,14', null, 'The row has 12 cells'],
  ['Café', '"Café', null, 'not closed'],
])(
  'reports "%s" replaced by "%s" with its line, column and cause',
  async (oldText, newText, column, cause) => {
    const { errors } = await parseText(CLEAN_FILE.replace(oldText, newText));

    expect(errors).toEqual([{ line: 2, column, message: expect.stringContaining(cause) }]);
  },
);

test('counts titles, empty rows and line breaks inside cells as lines', async () => {
  const multilineRow = ROW.replace(DESCRIPTION, `"${DESCRIPTION}\nOpen daily."`);

  const { errors } = await parseText(
    `Title\n${HEADER}\n${multilineRow}\n\n${ROW.replace('PT', '')}`,
  );

  expect(errors).toMatchObject([{ line: 6 }]);
});

test('reports a missing photo', async () => {
  const { errors } = await parseText(`${HEADER},photos\n${ROW},absent.jpg`);

  expect(errors).toEqual([
    { line: 2, column: 'photos', message: expect.stringContaining('does not exist') },
  ]);
});

test.each([
  ['Latin-1 text', Buffer.from(CLEAN_FILE, 'latin1'), 'CSV UTF-8'],
  ['UTF-16 text', Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le'), 'CSV UTF-8'],
  ['no content', '', 'No header row'],
  ['only a header', HEADER, 'no rows'],
  ['a missing column', CLEAN_FILE.replace('lng', 'x'), 'lacks these columns: lng'],
  ['a doubled column', CLEAN_FILE.replace('address', 'name'), 'two name columns'],
])('refuses a file with %s', async (_, content, cause) => {
  expect(await parseText(content)).toMatchObject({
    places: [],
    errors: [{ message: expect.stringContaining(cause) }],
  });
});
