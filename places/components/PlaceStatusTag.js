import { useTranslation } from 'react-i18next';
import Tag from '../../common/components/Tag';

const TONES_BY_STATUS = {
  pending: 'warning',
  published: 'accent',
  rejected: 'danger',
  unpublished: 'neutral',
};

export default function PlaceStatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag label={t(`placeStatuses.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
