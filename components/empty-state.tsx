import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';

type Props = {
  /** An icon name, or an illustration. */
  icon: IconName | ReactElement;
  text: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, text, action }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {typeof icon === 'string' ? (
        <IconTile size="large">
          <Icon name={icon} size={28} />
        </IconTile>
      ) : (
        icon
      )}
      <AppText variant="body" color="textSubtle" isCentered>
        {text}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Card>
  );
}

export function LoadError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const text = t('common.loadFailed');
  useAnnouncement(text);
  return (
    <EmptyState
      icon="alert-circle-outline"
      text={text}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 28,
  },
  action: { alignSelf: 'stretch', marginTop: SPACING.xs },
});
