import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { surfaceStyles } from './surfaceStyles';

interface ListCardProps {
  children: ReactNode;
}

export function ListCard({ children }: ListCardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[surfaceStyles.card, styles.card]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
