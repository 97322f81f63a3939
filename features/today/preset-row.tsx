import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/use-device-state';
import { useFailureSnackbar } from '@/hooks/use-failure-snackbar';
import { useServices } from '@/hooks/use-services';
import { useStoredSettings } from '@/hooks/use-stored-settings';

import { CustomTile, PresetTile } from './preset-tile';

export function PresetRow({ onCustomPress }: { onCustomPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { entries, device } = useServices();
  const { settings } = useStoredSettings();
  const { hasLargeText } = useDeviceState();
  const showSaveFailure = useFailureSnackbar('common.saveFailed');
  const cellStyle = hasLargeText ? styles.halfWidthCell : styles.cell;

  function logDrink(amountMl: number): void {
    entries.addEntry({ amountMl, source: 'app' }).catch(showSaveFailure);
    device.playHapticTick();
  }

  return (
    <View style={styles.row}>
      {settings.quickAmounts.map((amountMl, index) => (
        <Touchable
          key={index}
          label={t('today.logAmount', { amountMl })}
          style={cellStyle}
          onPress={() => logDrink(amountMl)}
        >
          <PresetTile amountMl={amountMl} />
        </Touchable>
      ))}
      <Touchable label={t('today.custom')} style={cellStyle} onPress={onCustomPress}>
        <CustomTile />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  cell: { flex: 1 },
  halfWidthCell: { flexGrow: 1, flexBasis: '40%' },
});
