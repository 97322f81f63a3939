import { useNavigation } from '@react-navigation/native';

import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { useServices } from '@/hooks/use-services';
import { logFailure } from '@/services/log-failure';

/** Returns a function that opens the file picker, then the Import screen for the chosen file. */
export function useStartImport(): () => Promise<void> {
  const navigation = useNavigation();
  const { files } = useServices();
  const runExclusively = useExclusiveTask();

  async function pickFile(): Promise<void> {
    try {
      const pickedFile = await files.pickFile();
      if (pickedFile) navigation.navigate('Import', { pickedFile });
    } catch (error) {
      logFailure(error);
      navigation.navigate('Import', { pickedFile: null });
    }
  }

  return () => runExclusively(pickFile);
}
