import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/app-text';
import { DrinkIcon } from '@/components/drink-icon';
import { Icon } from '@/components/icon';
import { RowContent } from '@/components/row-content';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/use-device-state';
import { useFailureSnackbar } from '@/hooks/use-failure-snackbar';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Entry } from '@/types/model';

type Props = { entry: Entry; onEdit: (entry: Entry) => void };

/** Each refetch creates new entry objects, so rows compare by value. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

export const EntryRow = memo(function EntryRow({ entry, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entries } = useServices();
  const { hasLargeText } = useDeviceState();
  const { formatEntryTime } = useFormatter();
  const showSaveFailure = useFailureSnackbar('common.saveFailed');
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedEntryId, setSwipedEntryId] = useState<string | null>(null);

  const { id, amountMl } = entry;
  const time = formatEntryTime(entry.loggedAt);
  const isFromNotification = entry.source === 'notification';
  const isSwiped = swipedEntryId === id;

  // FlashList reuses a row for another entry, which must not inherit the open Delete button.
  useEffect(() => {
    if (swipedEntryId !== null && !isSwiped) swipeableRef.current?.close();
  }, [swipedEntryId, isSwiped]);

  function deleteEntry(): void {
    swipeableRef.current?.close();
    setSwipedEntryId(null);
    entries.deleteEntry(id).catch(showSaveFailure);
  }

  function renderDeleteButton(): ReactElement {
    return (
      <View style={[styles.deleteArea, hasLargeText && styles.wideDeleteArea]}>
        {isSwiped && (
          <Touchable label={t('common.delete')} style={styles.deleteButton} onPress={deleteEntry}>
            <Icon name="trash-outline" color="onPrimary" />
            <AppText variant="secondaryStrong" color="onPrimary">
              {t('common.delete')}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setSwipedEntryId(id)}
      onSwipeableClose={() => setSwipedEntryId(null)}
    >
      <Touchable
        label={t(isFromNotification ? 'entry.notificationLabel' : 'entry.label', {
          amountMl,
          time,
        })}
        accessibilityHint={t('entry.editHint')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') deleteEntry();
        }}
        onPress={() => {
          if (!isSwiped) onEdit(entry);
        }}
      >
        <RowContent
          isDense
          icon={<DrinkIcon amountMl={amountMl} />}
          title={t('common.amount', { amountMl })}
          value={
            <View style={styles.time}>
              {isFromNotification && (
                <Icon name="notifications-outline" size={16} color="textSubtle" />
              )}
              <AppText variant="secondary" color="textSubtle">
                {time}
              </AppText>
            </View>
          }
          accessory={<Icon name="chevron-forward" size={16} color="textSubtle" />}
        />
      </Touchable>
    </ReanimatedSwipeable>
  );
}, arePropsEqual);

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  time: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  deleteArea: { width: 104, backgroundColor: colors.error },
  wideDeleteArea: { width: 148 },
  deleteButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
