import { escape } from 'es-toolkit';

function renderValue(value) {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value?.markup ?? escape(String(value ?? ''));
}

/** A template tag that escapes every value except other `html` results. Returns `{ markup }`. */
export function html(strings, ...values) {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
