import * as fc from 'fast-check';
import { unescape } from 'es-toolkit/string';
import { buildGpx } from '../../places/services/gpx.js';
import { getDirectionsUrl } from '../../places/services/placeLinks.js';

const PLACE = { name: 'Bed & Bike', category: 'accommodation', lat: 52.37, lng: 4.89 };

describe('getDirectionsUrl', () => {
  test.each([
    ['ios', 'https://maps.apple.com/?daddr=52.37,4.89&q=Bed%20%26%20Bike'],
    ['android', 'geo:52.37,4.89?q=52.37,4.89(Bed%20%26%20Bike)'],
  ])('keeps the coordinates and encodes the whole name on %s', (platform, expectedUrl) => {
    expect(getDirectionsUrl(PLACE, platform)).toBe(expectedUrl);
  });

  test('encodes parentheses, which would end an Android label', () => {
    expect(getDirectionsUrl({ ...PLACE, name: 'Inn (old)' }, 'android')).toMatch(
      /\(Inn%20%28old%29\)$/,
    );
  });

  test('writes a coordinate near zero without an exponent', () => {
    expect(getDirectionsUrl({ ...PLACE, lng: 1e-7 }, 'ios')).toContain('daddr=52.37,0&');
  });
});

describe('buildGpx', () => {
  test('writes a waypoint with its elements in schema order', () => {
    const gpx = buildGpx([
      { ...PLACE, description: 'Rooms <b>and</b> bikes', website: 'https://example.org/?a=1&b=2' },
    ]);

    expect(gpx).toContain(
      [
        '  <wpt lat="52.370000" lon="4.890000">',
        '    <name>Bed &amp; Bike</name>',
        '    <desc>Rooms &lt;b&gt;and&lt;/b&gt; bikes</desc>',
        '    <link href="https://example.org/?a=1&amp;b=2"/>',
        '    <type>accommodation</type>',
        '  </wpt>',
      ].join('\n'),
    );
  });

  test('drops the characters that XML cannot hold', () => {
    expect(buildGpx([{ ...PLACE, name: 'Inn\u0000\u000b\ud800 🌿' }])).toContain(
      '<name>Inn 🌿</name>',
    );
  });

  test('writes longitude 180 as -180', () => {
    expect(buildGpx([{ ...PLACE, lng: 180 }])).toContain('lon="-180.000000"');
  });

  test('keeps any printable name as the text of one element', () => {
    fc.assert(
      fc.property(fc.string({ minLength: 1 }), (name) => {
        const [, nameText] = buildGpx([{ ...PLACE, name }]).match(/<name>([^<>]*)<\/name>/);
        expect(unescape(nameText)).toBe(name);
      }),
      { seed: 1 },
    );
  });
});
