import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

type Props = { icon: IconName; title: string; text: string; children?: ReactNode };

/** A message that fills a screen: progress, a question, a result or a failure. */
export function StatusMessage({ icon, title, text, children }: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(`${title}\n${text}`);
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={48} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="body" color="textSubtle" isCentered style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 112,
    height: 112,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceTint,
  },
  text: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
}));
