import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

type ChipProps = {
  text: string;
  icon?: IconName;
  trailingIcon?: IconName;
  variant?: 'tinted' | 'outlined';
};

export function Chip({ text, icon, trailingIcon, variant = 'tinted' }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.chip, styles[variant]]}>
      {icon && <Icon name={icon} size={15} />}
      <AppText variant="chip" color="primary">
        {text}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} />}
    </View>
  );
}

type ChipButtonProps = ChipProps & {
  /** The accessible name, where `text` alone is unclear. */
  label?: string;
  onPress: () => void;
};

export function ChipButton({ label, onPress, ...chipProps }: ChipButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label ?? chipProps.text} style={styles.button} onPress={onPress}>
      <Chip {...chipProps} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 32,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.card,
  },
  tinted: { backgroundColor: colors.surfaceTint },
  outlined: {
    minHeight: 34,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { maxWidth: '100%' },
}));
