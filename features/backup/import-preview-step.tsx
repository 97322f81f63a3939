import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { SaveError } from '@/components/error-text';
import { ScreenFooter, ScreenFrame, screenStyles } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Footnote, Section } from '@/components/section';
import { SPACING } from '@/constants/theme';
import type { ImportPreview } from '@/services/importer';

import { ImportSampleRows } from './import-sample-rows';
import { ImportSummaryCard } from './import-summary-card';
import { RowProblemCard } from './row-problem-card';
import { useStartImport } from './use-start-import';

type Props = {
  fileName: string;
  preview: ImportPreview;
  failureCount: number;
  onConfirm: () => void;
};

export function ImportPreviewStep({
  fileName,
  preview,
  failureCount,
  onConfirm,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startImport = useStartImport();
  const { file, newCount, updatedCount, goalCount, restoresSettings } = preview;
  const hasChanges = newCount + updatedCount + goalCount > 0;
  const changeNote = t(restoresSettings ? 'import.restoreNote' : 'import.mergeNote');

  const header = (
    <View style={[screenStyles.column, styles.block]}>
      <ScreenHeader title={t('import.title')} onBack={navigation.goBack} />
      <ImportSummaryCard fileName={fileName} preview={preview} />
      {file.source === 'waterMinderOunces' && <Footnote text={t('import.ounceNote')} />}
      <Footnote text={hasChanges ? changeNote : t('import.nothingNew')} />
      {file.problems.length > 0 && (
        <Section title={t('import.problemsTitle', { count: file.problems.length })}>
          <Footnote text={t('import.problemsNote')} />
        </Section>
      )}
    </View>
  );

  return (
    <ScreenFrame>
      <FlashList
        data={file.problems}
        keyExtractor={(problem) => String(problem.rowNumber)}
        renderItem={({ item }) => <RowProblemCard problem={item} />}
        ListHeaderComponent={header}
        ListFooterComponent={<ImportSampleRows entries={file.entries} />}
        ListFooterComponentStyle={[screenStyles.column, styles.block]}
      />
      <ScreenFooter>
        <SaveError failureCount={failureCount} />
        {hasChanges ? (
          <Button
            label={newCount > 0 ? t('import.add', { count: newCount }) : t('import.applyBackup')}
            onPress={onConfirm}
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )}
        <Button variant="text" label={t('import.chooseAnother')} onPress={startImport} />
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
