import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import Card from './Card';

/** A card of rows with a divider between them. */
export default function ListGroup({ children, ...cardProps }) {
  const styles = useStyles();

  return (
    <Card isPadded={false} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.border },
}));
