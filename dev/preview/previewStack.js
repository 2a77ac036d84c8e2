import { STACKS } from '../stack/stacks';

/** The stack that serves this page. */
export const previewStack =
  Number(window.location.port) === STACKS.test.ports.preview ? STACKS.test : STACKS.dev;
