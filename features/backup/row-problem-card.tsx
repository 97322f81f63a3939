import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { RowContent } from '@/components/row-content';
import { screenStyles } from '@/components/screen';
import { ENTRY_AMOUNT_RANGE } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import type { RowProblem } from '@/types/import';

/** A damaged file can have a cell of several megabytes. */
const MAX_VALUE_LENGTH = 120;

export function RowProblemCard({ problem }: { problem: RowProblem }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[screenStyles.column, styles.item]}>
      <Card accessible>
        <RowContent
          title={t('import.row', { rowNumber: problem.rowNumber })}
          description={t(`import.causes.${problem.code}`, ENTRY_AMOUNT_RANGE)}
          value={
            <AppText variant="secondaryStrong" color="error" numberOfLines={1}>
              {problem.value.slice(0, MAX_VALUE_LENGTH) || t('import.emptyValue')}
            </AppText>
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.xs } });
