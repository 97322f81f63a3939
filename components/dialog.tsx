import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useModalFocus } from '@/hooks/use-modal-focus';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Card } from './card';

type Props = {
  title: string;
  message: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** The buttons. */
  children: ReactNode;
};

export function Dialog({ title, message, onDismiss, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { titleRef, focusTitle } = useModalFocus();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={focusTitle}
      onRequestClose={onDismiss}
    >
      <View
        style={[styles.scrim, { paddingTop: top, paddingBottom: bottom }]}
        onAccessibilityEscape={onDismiss}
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
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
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
