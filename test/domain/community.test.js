import * as fc from 'fast-check';
import { summarizeDonations } from '../../functions/domain/donation.js';
import {
  createInviteCode,
  INVITE_CODE_LENGTH,
  inviteCodeSchema,
} from '../../functions/domain/invite.js';
import { getPeopleSearchKey, getSearchPrefixes } from '../../functions/domain/user.js';
import {
  getCommunitySignal,
  getMissingPlaceCount,
  isCommunityApproved,
} from '../../functions/domain/voting.js';

describe('voting', () => {
  test.each([
    [0, 5],
    [4, 1],
    [5, 0],
    [9, 0],
  ])('%i published places leave %i to add', (placeCount, expected) => {
    expect(getMissingPlaceCount(placeCount)).toBe(expected);
  });

  test('a place without votes has no signal', () => {
    expect(getCommunitySignal({ approvalCount: 0, rejectionCount: 0 })).toBeNull();
  });

  test.each([
    [2, 0, false],
    [3, 0, true],
    [3, 1, false],
    [4, 1, true],
    [28, 7, true],
    [79, 21, false],
  ])(
    '%i approvals and %i rejections give community approved=%s',
    (approvalCount, rejectionCount, expected) => {
      expect(isCommunityApproved({ approvalCount, rejectionCount })).toBe(expected);
    },
  );
});

describe('summarizeDonations', () => {
  const donations = [
    { amount: 3000, currency: 'JPY', period: '2026-Q1' },
    { amount: 0.1, currency: 'EUR', period: '2026-Q1' },
    { amount: 0.2, currency: 'EUR', period: '2026-Q1' },
    { amount: 5, currency: 'EUR', period: '2025-Q3' },
    { amount: 100, currency: 'EUR', period: '2020-Q1' },
  ];

  test('totals each currency on its own', () => {
    expect(summarizeDonations(donations, 3)).toMatchObject([
      { currency: 'EUR', total: 105.3 },
      { currency: 'JPY', total: 3000 },
    ]);
  });

  test('lists consecutive quarters, also those without a donation', () => {
    expect(summarizeDonations(donations, 3)[0].quarters).toEqual([
      { period: '2025-Q3', amount: 5 },
      { period: '2025-Q4', amount: 0 },
      { period: '2026-Q1', amount: 0.3 },
    ]);
  });
});

test.each([
  ['Inès Laurent', 'INES', true],
  ['Inès Laurent', 'lau', true],
  ['Inès Laurent', 'laurent in', true],
  ['Seán O’Brien', "o'brien", true],
  ['Jean-Luc', 'jean luc', true],
  ['田辺 由紀', '由紀', true],
  ['Inès Laurent', 'ines martin', false],
])('people search for %s by "%s" matches=%s', (displayName, queryText, expected) => {
  expect(getSearchPrefixes(displayName).includes(getPeopleSearchKey(queryText))).toBe(expected);
});

test('every invite code is accepted when typed in lower case', () => {
  const randomBytes = fc.uint8Array({
    minLength: INVITE_CODE_LENGTH,
    maxLength: INVITE_CODE_LENGTH,
  });
  fc.assert(
    fc.property(randomBytes.map(createInviteCode), (code) => {
      expect(inviteCodeSchema.parse(code.toLowerCase())).toBe(code);
    }),
    { seed: 1 },
  );
});
