import { parsePlaceRow } from '../../scripts/importPlaces/parsePlaceRow.js';

function getPlaceId(name) {
  const { place } = parsePlaceRow({
    name,
    category: 'restaurant',
    description: 'A family kitchen that trains young cooks.',
    impactTags: '',
    lat: '38.72',
    lng: '-9.14',
    address: '',
    town: 'Lisboa',
    countryCode: 'PT',
    website: '',
    partnerUrl: '',
    photos: '',
  });
  return place.id;
}

test('typographic quotes and dashes give the same id as straight ones', () => {
  expect(getPlaceId('Nina’s “Kitchen” – Bar')).toBe(getPlaceId('Nina\'s "Kitchen" - Bar'));
});
