import { AppText } from '@/components/app-text';
import { ChipButton } from '@/components/chip';
import { WrappingRow } from '@/components/wrapping-row';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DevCommands } from './commands';

/** Sits below the app and shrinks it when open, so it never covers a control. */
export function DevPanel({ commands }: { commands: DevCommands }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const [status, setStatus] = useState('');

  function runCommand(label: string, command: () => unknown): void {
    setStatus(`${label}: running`);
    Promise.resolve(command()).then(
      () => setStatus(`${label}: done`),
      (error: unknown) => setStatus(`${label}: ${String(error)}`),
    );
  }

  return (
    <View testID="dev-panel" style={[styles.panel, { paddingBottom: insets.bottom }]}>
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        style={styles.toggle}
        onPress={() => setIsOpen(!isOpen)}
      >
        <AppText variant="caption" color="textSubtle" isCentered>
          {isOpen && status ? `Dev panel · ${status}` : 'Dev panel'}
        </AppText>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.commands}>
          {Object.entries(commands).map(([title, group]) => (
            <WrappingRow key={title} style={styles.group}>
              <AppText variant="label" color="textSubtle">
                {title}
              </AppText>
              {Object.entries(group).map(([label, command]) => (
                <ChipButton key={label} text={label} onPress={() => runCommand(label, command)} />
              ))}
            </WrappingRow>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  toggle: { height: 24, justifyContent: 'center' },
  commands: { maxHeight: 240, paddingHorizontal: SPACING.md },
  group: { justifyContent: 'flex-start', rowGap: 0 },
}));
