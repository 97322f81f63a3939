import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';
import { WrappingRow } from './wrapping-row';

type Props = { title: string; accessory?: ReactNode; onBack?: () => void };

export function ScreenHeader({ title, accessory, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <WrappingRow style={styles.header}>
      <View style={styles.titleLine}>
        {onBack && (
          <Touchable label={t('common.back')} style={styles.backButton} onPress={onBack}>
            <Icon name="chevron-back" size={26} />
          </Touchable>
        )}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {accessory}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xxs, marginBottom: -SPACING.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET_SIZE },
  backButton: { alignItems: 'center', marginLeft: -SPACING.sm },
});
