import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/action-row';
import { RowGroup } from '@/components/row-group';
import { Footnote, Section } from '@/components/section';

import { useExport } from './use-export';
import { useStartImport } from './use-start-import';

const EXPORT_ROWS = [
  { format: 'json', icon: 'shield-checkmark-outline' },
  { format: 'csv', icon: 'grid-outline' },
] as const;

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { runningFormat, startExport } = useExport();
  const startImport = useStartImport();
  return (
    <Section title={t('backup.title')}>
      <RowGroup>
        {EXPORT_ROWS.map(({ format, icon }) => (
          <ActionRow
            key={format}
            icon={icon}
            title={t(`backup.${format}`)}
            value={t(format === runningFormat ? 'backup.preparing' : `backup.${format}Caption`)}
            isBusy={format === runningFormat}
            onPress={() => startExport(format)}
          />
        ))}
        <ActionRow
          icon="download-outline"
          title={t('import.title')}
          value={t('backup.importCaption')}
          onPress={startImport}
        />
      </RowGroup>
      <Footnote text={t('backup.note')} />
    </Section>
  );
}
