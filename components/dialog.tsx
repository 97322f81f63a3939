import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useModalFocus } from '@/hooks/use-modal-focus';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Card } from './card';

type Props = {
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
};

/** Covers its parent. It is not a Modal, so a sheet and its dialog share one native window. */
export function Dialog({ title, message, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { titleRef, focusTitle } = useModalFocus();
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[styles.scrim, { paddingTop: top, paddingBottom: bottom }]}
      onLayout={focusTitle}
    >
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <Card radius="largeCard" style={styles.card}>
          <AppText ref={titleRef} role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <AppText variant="body" color="textSubtle" isCentered style={styles.message}>
            {message}
          </AppText>
          {children}
        </Card>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingTop: SPACING.xl,
  },
  message: { marginBottom: SPACING.sm },
}));
