import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/data/ActionCard';
import { useServices } from '../../context/ServicesContext';
import { useSyncEngine } from '../../context/SyncContext';
import { MAX_FILE_MEGABYTES, readTodoistRows, TodoistFileError } from '../../domain/todoist/rows';
import { pickFile } from './pickFile';

export function TodoistCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const engine = useSyncEngine();
  const [error, setError] = useState(null);

  async function openPreview() {
    // Pulls the tasks that another phone has imported. The preview does not wait for them.
    engine?.sync();
    const { file, error: pickError } = await pickFile(files, MAX_FILE_MEGABYTES);
    setError(pickError);
    if (!file) return;
    try {
      navigation.navigate('TodoistPreview', { fileName: file.name, rows: readTodoistRows(file.bytes) });
    } catch (readError) {
      if (!(readError instanceof TodoistFileError)) throw readError;
      setError(readError.description);
    }
  }

  return (
    <ActionCard
      icon="format-list-checks"
      title={t('todoist.title')}
      caption={t('todoist.caption', { maxMegabytes: MAX_FILE_MEGABYTES })}
      message={t('todoist.message')}
      error={error}
      action={{ label: t('todoist.choose'), onPress: openPreview }}
    />
  );
}
