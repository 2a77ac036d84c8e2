import { createWidget } from 'expo-widgets';
import { themes } from '../../common/theme/theme';
import IosPlaceWidget from './IosPlaceWidget';

const colorsByScheme = { dark: themes.dark.colors, light: themes.light.colors };

export function createWidgets() {
  const widgetsByName = {
    NearestPlace: createWidget('NearestPlace', IosPlaceWidget),
    NewestPlace: createWidget('NewestPlace', IosPlaceWidget),
  };

  return {
    async update(snapshot) {
      for (const [widgetName, widget] of Object.entries(widgetsByName)) {
        widget.updateSnapshot({ content: snapshot[widgetName], colorsByScheme });
      }
    },

    // WidgetKit redraws from the props that update() stored, without running the app.
    setSnapshotReader() {},
  };
}
