import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/layout/Page';
import { TabHeader } from '../../components/layout/TabHeader';
import { RestGate } from '../../components/planning/RestGate';
import { SyncNotice } from '../../components/SyncNotice';
import { DoneTodaySummary } from '../../components/tasks/DoneTodaySummary';
import { useUser } from '../../context/RecordsContext';
import { BUTTON_HEIGHT, SPACING } from '../../styles/tokens';
import { Matrix } from './Matrix';
import { QuickAddModal } from './QuickAddModal';

function MatrixPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { matrixAxis } = useUser();
  const [newTaskFields, setNewTaskFields] = useState(null);

  const footer = (
    <View style={styles.footer}>
      <IconButton
        icon="magnify"
        label={t('taskSearch.search')}
        onPress={() => navigation.navigate('OpenTasks')}
        style={styles.search}
      />
      <Button icon="plus" label={t('tasks.add')} onPress={() => setNewTaskFields({})} style={styles.add} />
    </View>
  );

  return (
    <Page
      isTab
      header={<TabHeader title={t('tabs.Tasks')} subtitle={t(`matrix.subtitle.${matrixAxis}`)} />}
      footer={footer}
    >
      <SyncNotice />
      <Matrix onAddRequest={setNewTaskFields} />
      <DoneTodaySummary />
      <Button
        variant="quiet"
        isSmall
        icon="history"
        label={t('matrix.completedList')}
        onPress={() => navigation.navigate('CompletedTasks')}
      />
      <QuickAddModal
        visible={Boolean(newTaskFields)}
        onClose={() => setNewTaskFields(null)}
        initialFields={newTaskFields}
      />
    </Page>
  );
}

export function TasksPage() {
  const { t } = useTranslation();
  return (
    <RestGate tabTitle={t('tabs.Tasks')} title={t('restGate.tasksTitle')}>
      <MatrixPage />
    </RestGate>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  search: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT },
  add: { flex: 1 },
});
