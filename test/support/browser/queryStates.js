import { captureScreen } from './captureScreen.js';
import { getButton } from './steps.js';

const QUERY_URL_PATTERN = /:runQuery/;

/**
 * Captures `<name>-loading`, `-error` and `-empty` for the list that `openScreen()` opens, by
 * stalling, failing and then emptying Firestore's answers to queries.
 */
export async function captureQueryStates(page, name, openScreen) {
  const stalledRoutes = [];
  await page.route(QUERY_URL_PATTERN, (route) => stalledRoutes.push(route));
  await openScreen();
  await captureScreen(page, `${name}-loading`);

  await Promise.all(stalledRoutes.map((route) => route.abort()));
  await getButton(page, 'common.retry').waitFor();
  await captureScreen(page, `${name}-error`);

  await page.route(QUERY_URL_PATTERN, (route) => route.fulfill({ json: [] }));
  await getButton(page, 'common.retry').click();
  await captureScreen(page, `${name}-empty`);
  await page.unroute(QUERY_URL_PATTERN);
}
