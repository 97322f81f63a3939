import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Card } from './card';

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.map(children, (child, index) => (
        <>
          {index > 0 && child !== null && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, marginHorizontal: SPACING.sm, backgroundColor: colors.border },
}));
