import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import ErrorBoundary from '../../common/components/ErrorBoundary';
import { withTimeout } from '../../common/firebase/withTimeout';
import {
  formatCountry,
  formatDistance,
  formatMonth,
  formatTimeAgo,
} from '../../common/translations/formatters';
import { getErrorMessage } from '../../common/translations/getErrorMessage';
import { i18n, selectLocale } from '../../common/translations/i18n';
import { pressButton } from '../support/app/steps';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  [0.004, 'metric', '10 m'],
  [0.998, 'metric', '1 km'],
  [12_345.6, 'metric', '12,346 km'],
  [0.05, 'us', '160 ft'],
  [2, 'uk', '1.2 mi'],
])('%s km in the %s system is shown as %s', (distanceKm, measurementSystem, expectedText) => {
  expect(formatDistance(distanceKm, measurementSystem)).toBe(expectedText);
});

test('a request without a reply ends after 15 s with a retry message', async () => {
  jest.useFakeTimers();
  const errorPromise = withTimeout(new Promise(() => {})).catch((error) => error);

  jest.advanceTimersByTime(15_000);

  expect(getErrorMessage(await errorPromise)).toBe(
    'That took too long. Check your connection and try again.',
  );
});

test('an unknown refusal reason gets the general message of its code', () => {
  const error = {
    code: 'functions/permission-denied',
    details: { reason: 'addedInALaterRelease' },
  };

  expect(getErrorMessage(error)).toBe("Your account isn't allowed to do that.");
});

test.each([
  [['de-CH', 'fr-CH'], 'fr-CH'],
  [['ja-JP'], 'en-GB'],
])('the device languages %j select %s', (languageTags, expectedLocale) => {
  const locales = languageTags.map((languageTag) => ({
    languageTag,
    languageCode: languageTag.slice(0, 2),
  }));

  expect(selectLocale(locales)).toBe(expectedLocale);
});

describe('in French', () => {
  beforeAll(() => i18n.changeLanguage('fr-FR'));
  afterAll(() => i18n.changeLanguage('en-GB'));

  test.each([
    ['1,2 km', () => formatDistance(1.2, 'metric')],
    ['Allemagne', () => formatCountry('DE')],
    ['mars 2026', () => formatMonth(Date.UTC(2026, 2, 15))],
    ['il y a 2 jours', () => formatTimeAgo(Date.UTC(2026, 2, 13), Date.UTC(2026, 2, 15))],
    ['0 lieu', () => i18n.t('places.count', { count: 0 })],
  ])('a value is shown as "%s"', (expectedText, formatValue) => {
    expect(formatValue()).toBe(expectedText);
  });
});

test('after a render error, "Start again" mounts the app again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  render(<Content />, { wrapper: ErrorBoundary });
  shouldThrow = false;

  await pressButton('Start again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
