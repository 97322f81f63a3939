import { useState } from 'react';

import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useFailureSnackbar } from '@/hooks/use-failure-snackbar';
import { useServices } from '@/hooks/use-services';
import type { ExportFormat } from '@/services/exporter';

type Export = { runningFormat: ExportFormat | null; startExport: (format: ExportFormat) => void };

export function useExport(): Export {
  const { exporter, files, telemetry } = useServices();
  const showExportFailure = useFailureSnackbar('backup.exportFailed');
  const runExclusively = useExclusiveTask();
  const [runningFormat, setRunningFormat] = useState<ExportFormat | null>(null);

  async function exportFile(format: ExportFormat): Promise<void> {
    setRunningFormat(format);
    void telemetry.track(`export_${format}`);
    await exporter.buildFile(format).then(files.shareFile).catch(showExportFailure);
    setRunningFormat(null);
  }

  return { runningFormat, startExport: (format) => runExclusively(() => exportFile(format)) };
}
