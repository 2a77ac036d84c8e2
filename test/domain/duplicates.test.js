import * as fc from 'fast-check';

import { isLikelyDuplicate } from '../../functions/domain/duplicates.js';

function buildPlace(name, overrides) {
  return { name, town: 'Ubud', category: 'accommodation', lat: -8.5, lng: 115.26, ...overrides };
}

test.each([
  ['Café São João', 'cafe sao joao'],
  ["Nina's Kitchen", 'Ninas Kitchen'],
  ['Eco-Lodge Andino', 'Ecolodge Andino'],
  ['Green Leaf Hostel', 'Greenleaf'],
  ['Sawah Homestay', 'Homestay Sawah'],
  ['Sawah Homestay', 'Swaah Homestay'],
  ['Sawah Homestay', 'The Sawah Family Homestay'],
  ['Sawah Homestay', 'Sawah Guesthouse'],
  ['Weavers Museum', 'Ubud Weavers Museum'],
  ['Hotel Ubud', 'The Ubud Hotel'],
  ['Musée Marchand', 'Marchand Museum'],
  ["L'Hirondelle", 'Restaurant Hirondelle'],
  ["St Anne's Chapel", 'Chapel of Saint Anne'],
  ['The Grill', 'Grill Ubud'],
  ['Old Oak Farm', 'Old Oka Farm'],
  ['Bed & Bike', 'Bed and Bike'],
  ['Rosewood B&B', 'Rosewood Bed and Breakfast'],
  ['京都町家民宿', '町家民宿'],
])('"%s" duplicates "%s"', (firstName, secondName) => {
  expect(isLikelyDuplicate(buildPlace(firstName), buildPlace(secondName))).toBe(true);
});

test.each([
  ['Hotel Melati', 'Hotel Mawar'],
  ['Ubud Ballet', 'Ubud Opera'],
  ['Ubud Motel', 'Ridge Ranch Motel'],
  ['Museum of Masks', 'Museum of Textiles'],
  ['Upper Fall (Mist Trail)', 'Lower Fall (Mist Trail)'],
  ['The Inn on the Pier', 'The Pier Brasserie'],
  ['The Coffee House', 'The Bridge House'],
  ['Ubud Hotel', 'Melati Ubud Hotel'],
  ['Pavilion A', 'Pavilion B'],
  ['Studio 1901', 'Studio 1907'],
  ['北京饭店', '南京饭店'],
  ['🌱🌱', '🌊🌊'],
])('"%s" is a neighbour of "%s"', (firstName, secondName) => {
  expect(isLikelyDuplicate(buildPlace(firstName), buildPlace(secondName))).toBe(false);
});

test.each([
  ['44 m away', { lat: -8.5004 }, true],
  ['56 m away', { lat: -8.5005 }, false],
  ['in another category', { category: 'restaurant' }, false],
])('the same name %s', (_, overrides, expected) => {
  expect(isLikelyDuplicate(buildPlace('Sawah'), buildPlace('Sawah', overrides))).toBe(expected);
});

test('any name duplicates itself', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (name) => {
    expect(isLikelyDuplicate(buildPlace(name), buildPlace(name))).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
