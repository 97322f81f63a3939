import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

/** Spreads its children across a row, and wraps them when they do not fit. */
export function WrappingRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    rowGap: SPACING.xxs,
  },
});
