import { registerRootComponent } from 'expo';
import { schedulePeriodicTask } from './adapters/schedulePeriodicTask';
import App from './App';
import { readWidgetSnapshot, syncWidgets } from './widgets/services/widgetService';

/** Registers everything that a phone can start: the app, and the widgets' background work. */
export function registerApp(dependencies) {
  registerRootComponent(() => <App dependencies={dependencies} />);
  dependencies.widgets.setSnapshotReader(() => readWidgetSnapshot(dependencies));
  schedulePeriodicTask({
    name: 'syncWidgets',
    intervalMinutes: 30,
    task: () => syncWidgets(dependencies),
  });
}
