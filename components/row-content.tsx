import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/use-device-state';

import { AppText } from './app-text';
import { IconTile } from './icon-tile';

type Props = {
  icon?: ReactNode;
  title: string;
  /** Shown below the title. */
  description?: string;
  /** Shown beside the title, or below it where both do not fit. */
  value?: ReactNode;
  accessory?: ReactNode;
  isDense?: boolean;
};

/** The layout of every list row. */
export function RowContent({
  icon,
  title,
  description,
  value,
  accessory,
  isDense,
}: Props): ReactElement {
  const { hasLargeText } = useDeviceState();
  return (
    <View style={[styles.row, isDense && styles.dense]}>
      {icon && !hasLargeText && (
        <View style={description !== undefined && styles.topAligned}>
          <IconTile>{icon}</IconTile>
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong">{title}</AppText>
          {value}
        </View>
        {description !== undefined && (
          <AppText variant="secondary" color="textSubtle">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  dense: { minHeight: 48, paddingVertical: 6 },
  topAligned: { alignSelf: 'flex-start' },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
