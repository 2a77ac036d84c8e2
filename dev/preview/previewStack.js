import { STACKS, defineStack } from '../stack/stacks';

const portOffset = Number(window.location.port) - STACKS.dev.ports.preview;

/** The stack that serves this page. Only the test stack's offset can be changed. */
export const previewStack =
  Object.values(STACKS).find((stack) => stack.portOffset === portOffset) ??
  defineStack({ ...STACKS.test, portOffset });
