import { getCountryName } from '../../functions/domain/countries.js';
import { placeContentSchema } from '../../functions/domain/place.js';
import {
  SHARD_COUNT,
  decodePlaceSummary,
  encodePlaceSummary,
  getShardId,
} from '../../functions/domain/placeIndex.js';
import { normalizeWebUrl } from '../../functions/domain/url.js';

const CONTENT = {
  name: 'Sawah Homestay',
  category: 'accommodation',
  description: 'Four rooms run by a farming family in the rice terraces.',
  impactTags: ['local-owned'],
  lat: -8.5,
  lng: 115.26,
  address: 'Jalan Subak 4',
  town: 'Ubud',
  countryCode: 'ID',
  website: null,
  partnerUrl: null,
};

describe('placeContentSchema', () => {
  test.each([
    [{ name: '  Sawah ' }, { name: 'Sawah' }],
    [{ countryCode: 'xk' }, { countryCode: 'XK' }],
    [{ website: ' ' }, { website: null }],
    [{ website: undefined }, { website: null }],
    [{ partnerUrl: 'example.com/book' }, { partnerUrl: 'https://example.com/book' }],
    [{ impactTags: ['organic', 'organic'] }, { impactTags: ['organic'] }],
  ])('cleans %j to %j', (overrides, expected) => {
    expect(placeContentSchema.parse({ ...CONTENT, ...overrides })).toEqual({
      ...CONTENT,
      ...expected,
    });
  });

  test.each([
    ['nameTooShort', { name: ' a ' }],
    ['nameTooLong', { name: 'a'.repeat(81) }],
    ['categoryRequired', { category: null }],
    ['descriptionTooShort', { description: 'a'.repeat(29) }],
    ['impactTagUnknown', { impactTags: ['green'] }],
    ['locationRequired', { lat: null }],
    ['longitudeOutOfRange', { lng: 181 }],
    ['addressRequired', { address: '' }],
    ['countryRequired', { countryCode: 'ZZ' }],
    ['urlInvalid', { website: 'ask at the door' }],
    ['urlTooLong', { website: `example.org/${'a'.repeat(485)}` }],
  ])('reports %s', (errorCode, overrides) => {
    const { error } = placeContentSchema.safeParse({ ...CONTENT, ...overrides });

    expect(error.issues.map((issue) => issue.message)).toEqual([errorCode]);
  });
});

describe('normalizeWebUrl', () => {
  test.each([
    ['www.example.org/stay', 'https://www.example.org/stay'],
    [' HTTP://example.org ', 'http://example.org'],
    ['example.org:8080/a b?c=d#e', 'https://example.org:8080/a%20b?c=d#e'],
    ['bücher.example', 'https://bücher.example'],
  ])('turns "%s" into %s', (text, expected) => {
    expect(normalizeWebUrl(text)).toBe(expected);
  });

  test.each([
    '',
    'hotel',
    'https://',
    'javascript:alert(1)',
    'ftp://example.org',
    'tel:0123',
    'nina@example.org',
    'https://example.org@example.com',
    'my site.org',
  ])('refuses "%s"', (text) => {
    expect(normalizeWebUrl(text)).toBeNull();
  });
});

test.each([
  ['US', 'en', 'United States'],
  ['LA', 'en-GB', 'Laos'],
  ['DE', 'fr-CA', 'Allemagne'],
  ['XK', 'de', 'Kosovo'],
  ['ZZ', 'en', 'ZZ'],
])('getCountryName(%s, %s) is %s', (countryCode, language, expected) => {
  expect(getCountryName(countryCode, language)).toBe(expected);
});

describe('the place index', () => {
  const STORED_SUMMARY =
    '["Sawah Homestay","Ubud","ID","accommodation",["local-owned"],-8.5,115.26,"/photos/a",38,"EUR",1700]';

  test('encodes a summary in its stored format', () => {
    const place = {
      ...CONTENT,
      photoUrls: ['/photos/a', '/photos/b'],
      priceFrom: 38,
      currency: 'EUR',
      publishedAt: 1700,
    };

    expect(encodePlaceSummary(place)).toBe(STORED_SUMMARY);
  });

  test('decodes a summary to which a later release appended a field', () => {
    const { description, address, website, partnerUrl, ...fields } = CONTENT;

    expect(decodePlaceSummary('sawah', STORED_SUMMARY.replace('1700', '1700,true'))).toEqual({
      ...fields,
      id: 'sawah',
      coverPhotoUrl: '/photos/a',
      priceFrom: 38,
      currency: 'EUR',
      publishedAt: 1700,
    });
  });

  test.each(['null', '[]', '["cut'])('refuses the corrupt summary %s', (text) => {
    expect(() => decodePlaceSummary('sawah', text)).toThrow();
  });

  test('keeps the shard of a stored place', () => {
    // The 32-bit FNV-1a hash of "foobar" is 0xbf9cf968.
    expect(getShardId('foobar')).toBe(String(0xbf9c % SHARD_COUNT));
  });

  test('spreads sequential ids evenly', () => {
    const counts = Array(SHARD_COUNT).fill(0);
    for (let index = 0; index < SHARD_COUNT * 1000; index += 1)
      counts[getShardId(`place-${index}`)] += 1;

    expect(Math.max(...counts)).toBeLessThan(1200);
  });
});
