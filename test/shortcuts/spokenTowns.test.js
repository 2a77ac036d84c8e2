import { getSpokenTownNames } from '../../shortcuts/services/spokenTowns';

const toSummaries = (towns) => towns.map((town) => ({ town }));

test('towns are listed once, those with the most places first', () => {
  expect(getSpokenTownNames(toSummaries(['Lima', '', 'Ubud', '', 'Ubud']))).toEqual([
    'Ubud',
    'Lima',
  ]);
});

test("the list stays within Siri's phrase limit", () => {
  const towns = Array.from({ length: 2000 }, (_, index) => `Town ${index}`);

  expect(getSpokenTownNames(toSummaries(towns))).toHaveLength(300);
});
