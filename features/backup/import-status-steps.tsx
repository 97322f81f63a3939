import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/action-row';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StatusMessage } from '@/components/status-message';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { ImportSummary } from '@/services/importer';
import { DATE_ORDERS, type DateOrder, type FileErrorCode } from '@/types/import';
import { parseDateCell } from '@/utils/import/date-cell';

import { useStartImport } from './use-start-import';

type ProgressProps = { phase: 'reading' | 'saving'; progress: number };

export function ImportProgressStep({ phase, progress }: ProgressProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Leaving during the transaction would hide its outcome.
  usePreventRemove(phase === 'saving', () => undefined);
  const title = t(`import.${phase}`);
  return (
    <Screen>
      <ScreenHeader
        title={t('import.title')}
        onBack={phase === 'reading' ? navigation.goBack : undefined}
      />
      <StatusMessage icon="document-text-outline" title={title} text={t(`import.${phase}Note`)}>
        <Card style={styles.progressCard}>
          <ProgressBar label={title} progress={progress} durationMs={0} />
          <AppText
            aria-hidden
            variant="secondaryStrong"
            color="primary"
            isCentered
            isTabular
          >{`${Math.floor(progress * 100)}%`}</AppText>
        </Card>
      </StatusMessage>
    </Screen>
  );
}

type DateOrderProps = { sampleDate: string; onChoose: (order: DateOrder) => void };

export function DateOrderStep({ sampleDate, onChoose }: DateOrderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  return (
    <Screen>
      <ScreenHeader title={t('import.title')} onBack={navigation.goBack} />
      <StatusMessage
        icon="calendar-outline"
        title={t('import.dateOrderTitle', { sample: sampleDate })}
        text={t('import.dateOrderText')}
      >
        <RowGroup>
          {DATE_ORDERS.map((order) => (
            <ActionRow
              key={order}
              icon="calendar-clear-outline"
              title={formatDate(parseDateCell(sampleDate, order), 'dateWithYear')}
              value={t(`import.dateOrders.${order}`)}
              onPress={() => onChoose(order)}
            />
          ))}
        </RowGroup>
      </StatusMessage>
    </Screen>
  );
}

type ErrorProps = { code: FileErrorCode; detail?: string };

export function ImportErrorStep({ code, detail }: ErrorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startImport = useStartImport();
  const values = { detail, maxMegabytes: MAX_IMPORT_MEGABYTES, maxRowCount: MAX_IMPORT_ROW_COUNT };
  return (
    <Screen footer={<Button label={t('import.chooseAnother')} onPress={startImport} />}>
      <ScreenHeader title={t('import.title')} onBack={navigation.goBack} />
      <StatusMessage
        icon="alert-circle-outline"
        title={t('import.errorTitle')}
        text={t(`import.errors.${code}`, values)}
      >
        <AppText variant="secondaryStrong" isCentered>
          {t('import.errorNote')}
        </AppText>
      </StatusMessage>
    </Screen>
  );
}

export function ImportResultStep({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { newCount, restoresSettings } = summary;
  return (
    <Screen footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <ScreenHeader title={t('import.title')} />
      <StatusMessage
        icon="checkmark"
        title={newCount > 0 ? t('import.added', { count: newCount }) : t('import.backupApplied')}
        text={t(restoresSettings ? 'import.restoredText' : 'import.addedText')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ progressCard: { gap: SPACING.xs, padding: SPACING.lg } });
