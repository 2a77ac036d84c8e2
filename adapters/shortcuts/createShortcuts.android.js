/** Android's shortcuts are static and arrive as ordinary links. See plugins/withAndroidShortcuts.js. */
export function createShortcuts() {
  return { subscribe: () => () => {}, setTownNames() {} };
}
