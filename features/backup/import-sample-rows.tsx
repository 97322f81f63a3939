import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { DrinkIcon } from '@/components/drink-icon';
import { RowContent } from '@/components/row-content';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { useFormatter } from '@/hooks/use-formatter';
import type { ImportedEntry } from '@/types/import';
import { getLocalDate } from '@/utils/timestamp';

const SAMPLE_ROW_COUNT = 3;

/** Lets the user check how amounts, dates and times were read. */
export function ImportSampleRows({ entries }: { entries: ImportedEntry[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatEntryTime } = useFormatter();
  if (entries.length === 0) return null;
  return (
    <Section title={t('import.sampleTitle')}>
      <RowGroup>
        {entries.slice(0, SAMPLE_ROW_COUNT).map(({ amountMl, loggedAt }, index) => (
          <RowContent
            key={index}
            isDense
            icon={<DrinkIcon amountMl={amountMl} />}
            title={t('common.amount', { amountMl })}
            value={
              <AppText variant="secondary" color="textSubtle">
                {`${formatDate(getLocalDate(loggedAt), 'monthDay')} · ${formatEntryTime(loggedAt)}`}
              </AppText>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
