import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = { stepIndex: number; stepCount: number };

export function StepIndicator({ stepIndex, stepCount }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('setup.progress', { step: stepIndex + 1, stepCount });
  useAnnouncement(label);
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.activeSegment]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6, marginTop: SPACING.md },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill, backgroundColor: colors.border },
  activeSegment: { backgroundColor: colors.progressFill },
}));
