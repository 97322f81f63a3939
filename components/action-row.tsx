import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { RowContent } from './row-content';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  title: string;
  value?: string;
  isBusy?: boolean;
  isExpanded?: boolean;
  onPress: () => void;
};

export function ActionRow({
  icon,
  title,
  value,
  isBusy,
  isExpanded,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={value ? `${title}, ${value}` : title}
      aria-busy={isBusy}
      aria-expanded={isExpanded}
      onPress={onPress}
    >
      <RowContent
        icon={<Icon name={icon} />}
        title={title}
        value={
          value !== undefined && (
            <AppText variant="secondary" color="textSubtle">
              {value}
            </AppText>
          )
        }
        accessory={
          isBusy ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon
              name={isExpanded ? 'chevron-down' : 'chevron-forward'}
              size={16}
              color="textSubtle"
            />
          )
        }
      />
    </Touchable>
  );
}
