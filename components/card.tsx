import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = ViewProps & { radius?: 'card' | 'largeCard' | 'hero' };

export function Card({ radius = 'card', style, ...viewProps }: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, { borderRadius: RADII[radius] }, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
}));
