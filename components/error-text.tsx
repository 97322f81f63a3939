import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';
import { Icon } from './icon';

export function ErrorText({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="secondaryStrong" color="error">
        {text}
      </AppText>
    </View>
  );
}

export function SaveError({ failureCount }: { failureCount: number }): ReactElement | null {
  const { t } = useTranslation();
  // The key remounts the message, so that each failure is announced.
  return failureCount > 0 ? <ErrorText key={failureCount} text={t('common.saveFailed')} /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
