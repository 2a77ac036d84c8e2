import { i18n } from '../../common/translations/i18n';

const SUGGESTION_KEYS = ['noImpact', 'notAuthentic', 'duplicate', 'unclear'];

/** Returns the common reasons to reject a submission, for voters and moderators. */
export function getRejectionSuggestions() {
  return SUGGESTION_KEYS.map((key) => i18n.t(`voting.suggestions.${key}`));
}
