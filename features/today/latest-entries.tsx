import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  FadeInUp,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Divider } from '@/components/row-group';
import { DURATIONS_MS } from '@/constants/theme';
import { EntryRow } from '@/features/entry-list/entry-row';
import type { Entry } from '@/types/model';

const ENTERING_ANIMATION = FadeInUp.duration(DURATIONS_MS.medium);
const LAYOUT_ANIMATION = LinearTransition.duration(DURATIONS_MS.medium);

type Props = { entries: Entry[]; entryCount: number; onEdit: (entry: Entry) => void };

export function LatestEntries({ entries, entryCount, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (entries.length === 0) return <EmptyState icon="water-outline" text={t('today.empty')} />;

  return (
    <Card style={styles.card}>
      <LayoutAnimationConfig skipEntering>
        {entries.map((entry, index) => (
          <Animated.View key={entry.id} entering={ENTERING_ANIMATION} layout={LAYOUT_ANIMATION}>
            {index > 0 && <Divider />}
            <EntryRow entry={entry} onEdit={onEdit} />
          </Animated.View>
        ))}
      </LayoutAnimationConfig>
      {entryCount > entries.length && (
        <>
          <Divider />
          <Button
            variant="text"
            label={t('today.seeAll', { entryCount })}
            onPress={() => navigation.navigate('History', { date: undefined })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
