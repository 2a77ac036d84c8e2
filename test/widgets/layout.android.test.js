import { drawWidget } from '../support/app/mockNativeModules';
import { waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { createWidgets } from '../../adapters/widgets/createWidgets';
import { ANDROID_WIDGETS } from '../../plugins/widgetConfig';
import { SNAPSHOT_CASES } from '../support/widgetFixtures';

function listTexts({ props, children = [] }) {
  return [props.text, ...children.flatMap(listTexts)].filter(Boolean);
}

/** Resolves to the `{ light, dark }` trees that the library sent to the native module. */
function findDrawnTrees(widgetName) {
  return waitFor(() => drawWidget.mock.calls.find(([name]) => name === widgetName)[1]);
}

beforeEach(() => drawWidget.mockClear());

describe.each(ANDROID_WIDGETS.map(({ name }) => name))('%s', (widgetName) => {
  test.each(SNAPSHOT_CASES)(
    'draws the %s snapshot in both colour schemes',
    async (_state, snapshot) => {
      const { heading, title, subtitle, url } = snapshot[widgetName];

      await createWidgets().update(snapshot);

      const { light, dark } = await findDrawnTrees(widgetName);
      for (const tree of [light, dark]) {
        expect(listTexts(tree)).toEqual(expect.arrayContaining([heading, title, subtitle]));
        expect(tree.props).toMatchObject({
          clickAction: 'OPEN_URI',
          clickActionData: { uri: url },
        });
      }
      expect(light.props.backgroundColor).not.toBe(dark.props.backgroundColor);
    },
  );
});

test('a widget that is added while the app is closed draws the stored snapshot', async () => {
  const [[, snapshot]] = SNAPSHOT_CASES;
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  createWidgets().setSnapshotReader(async () => snapshot);
  const runHeadlessTask = registerHeadlessTask.mock.lastCall[1]();

  await runHeadlessTask({ widgetAction: 'WIDGET_ADDED', widgetName: 'NearestPlace', widgetId: 1 });

  expect(listTexts((await findDrawnTrees('NearestPlace')).dark)).toContain(
    snapshot.NearestPlace.detail,
  );
});
