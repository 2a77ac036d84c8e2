import { parseAmount } from '@wendwell/functions/domain/money';
import { i18n } from '../../common/translations/i18n';

/** Returns `amount` as a moderator would type it, or '' for null. */
export function toAmountText(amount) {
  return amount?.toLocaleString(i18n.language, { useGrouping: false }) ?? '';
}

/** Returns the amount that `text` spells in the app's locale, or null. */
export function fromAmountText(text) {
  return parseAmount(text, i18n.language);
}
