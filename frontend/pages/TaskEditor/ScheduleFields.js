import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Card, ListCard } from '../../components/Card';
import { DateField } from '../../components/inputs/DateField';
import { NumberStepper } from '../../components/inputs/NumberStepper';
import { OptionGroup } from '../../components/inputs/OptionGroup';
import { SwitchRow } from '../../components/inputs/Switch';
import { Note } from '../../components/Note';
import { useToday } from '../../context/ClockContext';
import { WEEK_DAY_INDEXES, isRecurring, resolveDayOfMonth } from '../../domain/recurrence';
import { normalizeTask, validateRecurrence } from '../../domain/tasks';
import { getLimits } from '../../domain/validation';

const RECURRENCES = ['none', 'daily', 'weekdays', 'weekly', 'daysOfWeek', 'interval', 'monthly'];
const INITIAL_INTERVAL_DAYS = 2;
const SHORTEST_MONTH_DAY_COUNT = 28;

function WholeNumberField({ fieldName, value, error, onChange }) {
  const { t } = useTranslation();
  const { minimum, maximum } = getLimits('task')[fieldName];
  return (
    <NumberStepper
      label={t(`taskEditor.${fieldName}`)}
      text={String(value ?? '')}
      onChangeText={onChange}
      error={error}
      startValue={minimum}
      minValue={minimum}
      maxValue={maximum}
    />
  );
}

/** The field that the chosen recurrence needs. Changing the days clears dueDate, so that it counts from today. */
function RecurrenceField({ values, error, setFields }) {
  const { t } = useTranslation();
  switch (values.recurrence) {
    case 'daysOfWeek':
      return (
        <OptionGroup
          isMultiple
          columnCount={4}
          label={t('taskEditor.days')}
          options={WEEK_DAY_INDEXES.map((value) => ({ value, label: t(`tasks.weekDays.${value}`) }))}
          value={values.daysOfWeek ?? []}
          onChange={(daysOfWeek) => setFields({ daysOfWeek, dueDate: null })}
          error={error}
        />
      );
    case 'interval':
      return (
        <WholeNumberField
          fieldName="intervalDays"
          value={values.intervalDays}
          error={error}
          onChange={(intervalDays) => setFields({ intervalDays })}
        />
      );
    case 'monthly':
      return (
        <>
          <WholeNumberField
            fieldName="dayOfMonth"
            value={values.dayOfMonth}
            error={error}
            onChange={(dayOfMonth) => setFields({ dayOfMonth, dueDate: null })}
          />
          {values.dayOfMonth > SHORTEST_MONTH_DAY_COUNT && <Note text={t('taskEditor.shortMonthHint')} />}
        </>
      );
    default:
      return null;
  }
}

/** A task's recurrence, date and essential switch. */
export function ScheduleFields({ values, error, setFields }) {
  const { t } = useTranslation();
  const today = useToday();
  const { dueDate } = validateRecurrence(values) ? values : normalizeTask(values, today);

  function changeRecurrence(recurrence) {
    const initialFields = {
      interval: { intervalDays: values.intervalDays ?? INITIAL_INTERVAL_DAYS },
      monthly: { dayOfMonth: values.dayOfMonth ?? parseISO(values.dueDate ?? today).getDate() },
    };
    setFields({ recurrence, ...initialFields[recurrence] });
  }

  function changeDate(date) {
    const isMonthly = values.recurrence === 'monthly';
    setFields({
      dueDate: date,
      ...(isMonthly && { dayOfMonth: resolveDayOfMonth(values.dayOfMonth, date) }),
    });
  }

  return (
    <>
      <Card>
        <OptionGroup
          label={t('taskEditor.repeat')}
          options={RECURRENCES.map((value) => ({ value, label: t(`tasks.recurrence.${value}`) }))}
          value={values.recurrence}
          onChange={changeRecurrence}
        />
        <RecurrenceField values={values} error={error} setFields={setFields} />
        <DateField
          label={t(isRecurring(values) ? 'taskEditor.nextDate' : 'taskEditor.dueDate')}
          value={dueDate}
          onChange={changeDate}
          isOptional={!isRecurring(values)}
        />
      </Card>
      {isRecurring(values) && (
        <ListCard>
          <SwitchRow
            title={t('tasks.essential')}
            subtitle={t('taskEditor.essentialHint', { load: t('tasks.loadCost', { count: 0 }) })}
            value={Boolean(values.isEssential)}
            onChange={(isEssential) => setFields({ isEssential })}
          />
        </ListCard>
      )}
    </>
  );
}
