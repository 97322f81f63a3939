import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { RowContent } from './row-content';
import { Touchable } from './touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TIMING = { duration: DURATIONS_MS.short };

type Props = {
  icon: IconName;
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ icon, title, description, isOn, onChange }: Props): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : 0.7, TIMING) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent
        icon={<Icon name={icon} />}
        title={title}
        description={description}
        accessory={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 1.5,
    paddingRight: 1.5 + THUMB_TRAVEL,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
    borderColor: colors.textSubtle,
    backgroundColor: colors.background,
  },
  activeTrack: { borderColor: colors.progressFill, backgroundColor: colors.progressFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSubtle,
  },
  activeThumb: { backgroundColor: colors.highlight },
}));
