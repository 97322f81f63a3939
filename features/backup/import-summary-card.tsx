import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { WrappingRow } from '@/components/wrapping-row';
import { RADII, SPACING } from '@/constants/theme';
import { useDeviceState } from '@/hooks/use-device-state';
import { useFormatter } from '@/hooks/use-formatter';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ImportPreview } from '@/services/importer';

function DetailLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <WrappingRow accessible>
      <AppText variant="secondary" color="textSubtle">
        {label}
      </AppText>
      <AppText variant="secondaryStrong">{value}</AppText>
    </WrappingRow>
  );
}

type Props = { fileName: string; preview: ImportPreview };

export function ImportSummaryCard({ fileName, preview }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText } = useDeviceState();
  const { formatNumber, formatDateRange } = useFormatter();
  return (
    <Card radius="largeCard" style={styles.card}>
      <View style={styles.header}>
        {!hasLargeText && (
          <IconTile size="large">
            <Icon name="document-text-outline" size={26} />
          </IconTile>
        )}
        <View style={styles.headerTexts}>
          <AppText role="heading" variant="heading">
            {t(`import.sources.${preview.file.source}`)}
          </AppText>
          <AppText variant="secondary" color="textSubtle" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
        </View>
      </View>
      <View style={styles.counts}>
        {(['newCount', 'presentCount'] as const).map((name) => (
          <View
            key={name}
            accessible
            testID={`import-${name}`}
            style={[styles.count, styles[name]]}
          >
            <AppText variant="label" color="textSubtle">
              {t(`import.${name}`)}
            </AppText>
            <AppText variant="statistic" color={name === 'newCount' ? 'primary' : 'textPrimary'}>
              {formatNumber(preview[name])}
            </AppText>
          </View>
        ))}
      </View>
      {preview.dateRange && (
        <DetailLine
          label={t('import.dateRange')}
          value={formatDateRange(preview.dateRange, 'dateWithYear')}
        />
      )}
      {(['updatedCount', 'goalCount'] as const).map(
        (name) =>
          preview[name] > 0 && (
            <DetailLine
              key={name}
              label={t(`import.${name}`)}
              value={formatNumber(preview[name])}
            />
          ),
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headerTexts: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  count: { flexGrow: 1, minWidth: '46%', padding: SPACING.sm, borderRadius: RADII.card },
  newCount: { backgroundColor: colors.surfaceTint },
  presentCount: { backgroundColor: colors.background },
}));
