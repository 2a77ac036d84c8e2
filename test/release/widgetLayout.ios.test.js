import { drawWidget } from '../support/app/mockNativeModules';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { createWidgets } from '../../adapters/widgets/createWidgets';
import layoutSource from '../../adapters/widgets/IosPlaceWidget';
import { IOS_WIDGETS } from '../../plugins/widgetConfig';
import { SNAPSHOT_CASES } from '../support/widgetFixtures';

const PACKAGE_DIRECTORY = path.resolve('node_modules/expo-widgets');
const FAMILY_CASES = IOS_WIDGETS.flatMap(({ name, supportedFamilies }) =>
  supportedFamilies.map((family) => [name, family]),
);
const APPEARANCES = [
  { colorScheme: 'dark', widgetRenderingMode: 'fullColor' },
  { colorScheme: 'light', widgetRenderingMode: 'fullColor' },
  { colorScheme: 'dark', widgetRenderingMode: 'vibrant' },
];

const readPackageFile = (relativePath) =>
  readFileSync(path.join(PACKAGE_DIRECTORY, relativePath), 'utf8');
const runtime = createContext({ console });

function listNodes(node) {
  return node?.type ? [node, ...[node.props.children].flat(Infinity).flatMap(listNodes)] : [];
}

function renderLayout(props, environment) {
  const nodes = listNodes(runtime.__expoWidgetRender(props, environment));
  return {
    viewTypes: nodes.map(({ type }) => type),
    texts: nodes.map((node) => node.props.text).filter(Boolean),
    symbolNames: nodes
      .filter(({ type }) => type === 'ImageView')
      .map((node) => node.props.systemName),
    rootModifiers: nodes[0].props.modifiers,
  };
}

beforeAll(() => {
  // Xcode runs this script to build the runtime that the widget extension loads.
  execFileSync(
    process.execPath,
    [path.join(PACKAGE_DIRECTORY, 'scripts/build-bundle.mjs'), process.cwd()],
    {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
  runInContext(readPackageFile('bundle/build/ExpoWidgets.bundle'), runtime);
  runtime.__expoWidgetLayout = runInContext(`(${layoutSource})`, runtime);
});

describe.each(FAMILY_CASES)('%s as %s', (widgetName, widgetFamily) => {
  test.each(SNAPSHOT_CASES)(
    'draws the %s snapshot in every appearance',
    async (_state, snapshot) => {
      const { title, detail, url } = snapshot[widgetName];
      const expectedTexts = [widgetFamily === 'accessoryCircular' ? detail : title].filter(Boolean);
      await createWidgets().update(snapshot);
      const [, props] = drawWidget.mock.calls.findLast(([name]) => name === widgetName);

      for (const appearance of APPEARANCES) {
        expect(renderLayout(props, { widgetFamily, ...appearance })).toMatchObject({
          texts: expect.arrayContaining(expectedTexts),
          symbolNames: [expect.any(String)],
          rootModifiers: [{ $type: 'containerBackground' }, { $type: 'widgetURL', url }],
        });
      }
    },
  );

  test('draws without props, using only views that the extension knows', () => {
    const rendererSource = readPackageFile('ios/Widgets/DynamicView.swift');

    const { viewTypes } = renderLayout({}, { widgetFamily, ...APPEARANCES[0] });

    expect(viewTypes).toContain('ImageView');
    expect(viewTypes.filter((type) => !rendererSource.includes(`case "${type}"`))).toEqual([]);
  });
});
