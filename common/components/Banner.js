import { useAnnouncement } from '../hooks/useAnnouncement';
import Card from './Card';
import ListRow from './ListRow';
import TextButton from './TextButton';

/** A one-row notice with an optional text action. */
export default function Banner({ icon, tone, title, message, actionLabel, onAction, style }) {
  useAnnouncement(tone === 'danger' && title);
  const action = actionLabel && (
    <TextButton label={actionLabel} variant="bodyStrong" onPress={onAction} />
  );

  return (
    <Card isPadded={false} role={tone === 'danger' ? 'alert' : undefined} style={style}>
      <ListRow icon={icon} tone={tone} title={title} subtitle={message} accessory={action} />
    </Card>
  );
}
