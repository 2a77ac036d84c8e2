import { requireNativeModule } from 'expo';

export function createShortcuts() {
  // Defined in shortcuts/ios/ShortcutsModule.swift.
  const nativeModule = requireNativeModule('ShortcutsModule');

  return {
    /** Calls `listener` with the link of each App Intent, including the one that launched the app. */
    subscribe(listener) {
      function deliverPendingLink() {
        const url = nativeModule.takePendingLink();
        if (url) listener(url);
      }

      const subscription = nativeModule.addListener('onPendingLink', deliverPendingLink);
      deliverPendingLink();
      return () => subscription.remove();
    },

    setTownNames: (townNames) => nativeModule.setTownNames(townNames),
  };
}
