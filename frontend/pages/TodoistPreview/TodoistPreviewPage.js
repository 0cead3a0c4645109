import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/inputs/Field';
import { OptionGroup } from '../../components/inputs/OptionGroup';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { PagedListCard } from '../../components/PagedListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useToday } from '../../context/ClockContext';
import { useHistory } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { planTodoistImport } from '../../domain/todoist/plan';
import { EntryRow } from './EntryRow';
import { useAddTasks } from './useAddTasks';

const DATE_ORDERS = ['dayFirst', 'monthFirst'];

function EntrySection({ title, entries }) {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <PagedListCard items={entries} renderItem={(entry) => <EntryRow key={entry.task.id} {...entry} />} />
    </>
  );
}

function Preview({ fileName, newEntries, knownEntries, skippedRows, dateOrder, onChangeDateOrder }) {
  const { t } = useTranslation();
  const ambiguousDate = newEntries
    .flatMap(({ remarks }) => remarks)
    .find(({ code }) => code === 'ambiguousDate');
  return (
    <>
      {newEntries.length === 0 ? (
        <EmptyState icon="check-all" title={t('todoist.nothingNew')} message={fileName} />
      ) : (
        <Text variant="secondary">{t('todoist.previewMessage', { name: fileName })}</Text>
      )}
      {Boolean(ambiguousDate || dateOrder) && (
        <Card>
          <OptionGroup
            label={t('todoist.dateOrder.label')}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`todoist.dateOrder.${value}`) }))}
            value={dateOrder}
            onChange={onChangeDateOrder}
          />
        </Card>
      )}
      <EntrySection
        title={t('todoist.withRemarks')}
        entries={newEntries.filter(({ remarks }) => remarks.length > 0)}
      />
      <EntrySection
        title={t('todoist.ready')}
        entries={newEntries.filter(({ remarks }) => remarks.length === 0)}
      />
      {knownEntries.length > 0 && (
        <Collapsible icon="check-circle" title={t('todoist.known', { count: knownEntries.length })}>
          <PagedListCard
            items={knownEntries}
            renderItem={({ task }) => <ListRow key={task.id} title={task.title} />}
          />
        </Collapsible>
      )}
      {skippedRows.length > 0 && (
        <Collapsible
          icon="table-row"
          tone="Caution"
          title={t('todoist.skipped', { count: skippedRows.length })}
        >
          <PagedListCard
            items={skippedRows}
            renderItem={({ rowNumber, type, content }) => (
              <ListRow key={rowNumber} title={t('todoist.row', { rowNumber })} subtitle={content || type} />
            )}
          />
        </Collapsible>
      )}
      {newEntries.length > 0 && <Note text={t('todoist.previewNote')} />}
    </>
  );
}

/** `route.params` has the `fileName` and the `rows` that readTodoistRows returned. */
export function TodoistPreviewPage({ navigation, route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clock } = useServices();
  const addTasks = useAddTasks();
  const today = useToday();
  const { fileName, rows } = route.params;
  const { items: storedTasks, status } = useHistory('task');
  const [dateOrder, setDateOrder] = useState(null);
  // While adding, the page keeps the tasks that it had, so that it does not change as it closes.
  const [tasksBeforeAdding, setTasksBeforeAdding] = useState(null);

  const { entries, skippedRows } = useMemo(
    () => planTodoistImport(rows, { now: clock.now(), today, dateOrder, translate: t }),
    [rows, clock, today, dateOrder, t],
  );
  const storedIds = new Set((tasksBeforeAdding ?? storedTasks).map(({ id }) => id));
  const newEntries = entries.filter(({ task }) => !storedIds.has(task.id));
  const count = newEntries.length;

  async function addNewTasks() {
    setTasksBeforeAdding(storedTasks);
    if (await addTasks(newEntries.map(({ task }) => task))) navigation.goBack();
    else setTasksBeforeAdding(null);
  }

  const footer =
    count > 0 ? (
      <Button label={t('todoist.add', { count })} isBusy={Boolean(tasksBeforeAdding)} onPress={addNewTasks} />
    ) : (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    );

  return (
    <Page
      header={<PageHeader title={t('todoist.previewTitle')} exit="close" />}
      footer={status === 'loaded' && footer}
    >
      {status === 'loading' && <ActivityIndicator color={colors.primary} aria-label={t('todoist.loading')} />}
      {status === 'error' && <FieldError error={{ key: 'todoist.errors.historyFailed' }} />}
      {status === 'loaded' && (
        <Preview
          fileName={fileName}
          newEntries={newEntries}
          knownEntries={entries.filter(({ task }) => storedIds.has(task.id))}
          skippedRows={skippedRows}
          dateOrder={dateOrder}
          onChangeDateOrder={setDateOrder}
        />
      )}
    </Page>
  );
}
