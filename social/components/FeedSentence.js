import { Trans } from 'react-i18next';
import AppText from '../../common/components/AppText';

/** "Mara saved Puffin Wardens". The names are props, so that Trans never parses them as markup. */
export default function FeedSentence({ item }) {
  const components = {
    actor: <Name text={item.user.displayName} />,
    place: <Name text={item.place.name} />,
  };
  return (
    <AppText>
      <Trans i18nKey={`feed.${item.type}`} components={components} />
    </AppText>
  );
}

function Name({ text }) {
  return <AppText variant="bodyStrong">{text}</AppText>;
}
