import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useModalFocus } from '@/hooks/use-modal-focus';
import { useSheetAnimation } from '@/hooks/use-sheet-animation';
import type { SheetControl } from '@/hooks/use-sheet-control';

import { AppText } from './app-text';
import { useStyles } from './bottom-sheet.styles';
import { Button } from './button';
import { Dialog } from './dialog';
import { SaveError } from './error-text';

type Props = {
  control: SheetControl;
  title: string;
  /** Replaces "Cancel" in the header. */
  closeLabel?: string;
  /** Makes the backdrop, dragging and Android's back button ask before closing. */
  hasUnsavedInput?: boolean;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
  onOpened?: () => void;
};

export function BottomSheet({
  control,
  title,
  closeLabel,
  hasUnsavedInput,
  footer,
  children,
  onOpened,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { titleRef, focusTitle } = useModalFocus();
  const { confirmation, setConfirmation } = control;

  function requestDismiss(): void {
    if (confirmation) {
      setConfirmation(null);
    } else if (hasUnsavedInput && control.isOpen) {
      setConfirmation({
        title: t('sheet.discardTitle'),
        message: t('sheet.discardMessage'),
        confirmLabel: t('sheet.discard'),
        cancelLabel: t('sheet.keepEditing'),
        onConfirm: control.closeSheet,
      });
    } else {
      control.closeSheet();
    }
  }

  function acceptConfirmation(): void {
    setConfirmation(null);
    confirmation?.onConfirm();
  }

  function finishOpening(): void {
    focusTitle();
    onOpened?.();
  }

  const { dragGesture, scrimStyle, sheetStyle } = useSheetAnimation({
    isOpen: control.isOpen,
    onTransitionEnd: control.isOpen ? finishOpening : control.onClosed,
    onDragDismiss: requestDismiss,
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestDismiss}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={requestDismiss}>
        <Animated.View
          aria-hidden
          testID="sheet-backdrop"
          style={[styles.scrim, scrimStyle]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={requestDismiss}
        />
        <KeyboardAvoidingView
          behavior="padding"
          aria-hidden={confirmation !== null}
          style={[styles.container, { paddingTop: insets.top + SPACING.xs }]}
        >
          <Animated.View style={[styles.sheet, sheetStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <AppText ref={titleRef} role="heading" variant="heading">
                    {title}
                  </AppText>
                  <Button
                    variant="text"
                    label={closeLabel ?? t('common.cancel')}
                    onPress={control.closeSheet}
                  />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            <View
              style={[
                styles.footer,
                { paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.md) },
              ]}
            >
              <SaveError failureCount={control.failureCount} />
              {footer}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
        {confirmation && (
          <Dialog title={confirmation.title} message={confirmation.message}>
            <Button
              variant="destructive"
              label={confirmation.confirmLabel}
              onPress={acceptConfirmation}
            />
            <Button
              variant="secondary"
              label={confirmation.cancelLabel}
              onPress={() => setConfirmation(null)}
            />
          </Dialog>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}
