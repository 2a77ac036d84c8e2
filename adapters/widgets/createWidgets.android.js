import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { themes } from '../../common/theme/theme';
import AndroidPlaceWidget from './AndroidPlaceWidget';

function renderColorSchemes(snapshot, widgetName) {
  const widgetProps = { content: snapshot[widgetName], isWide: widgetName === 'NewestPlace' };
  return {
    light: <AndroidPlaceWidget {...widgetProps} colors={themes.light.colors} />,
    dark: <AndroidPlaceWidget {...widgetProps} colors={themes.dark.colors} />,
  };
}

export function createWidgets() {
  return {
    async update(snapshot) {
      for (const widgetName of Object.keys(snapshot)) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: () => renderColorSchemes(snapshot, widgetName),
        });
      }
    },

    /** Android starts the app without a screen when a widget is added, resized or due for a redraw. */
    setSnapshotReader(readSnapshot) {
      registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
        renderWidget(renderColorSchemes(await readSnapshot(), widgetInfo.widgetName));
      });
    },
  };
}
