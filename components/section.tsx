import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="textSubtle" style={styles.inset}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="secondary" color="textSubtle" style={styles.inset}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingTop: SPACING.xs },
  inset: { paddingHorizontal: 6 },
});
