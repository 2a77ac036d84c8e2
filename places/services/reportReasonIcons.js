export const REPORT_REASON_ICONS = {
  not_authentic: 'finger-print',
  no_positive_impact: 'leaf',
  closed: 'lock-closed',
  wrong_info: 'create',
  inappropriate: 'warning',
};
