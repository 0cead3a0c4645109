import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NumberStepper } from '../../components/inputs/NumberStepper';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { Text } from '../../components/Text';
import { useUser } from '../../context/RecordsContext';
import { formatLoadBudget, parseLoadBudget, validateLoadBudget } from '../../domain/loadBudget';
import { getLimits } from '../../domain/validation';
import { ZONES } from '../../domain/zone';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useRecordWriter } from '../../hooks/useRecordWriter';

export function LoadBudgetPage() {
  const { t } = useTranslation();
  const { updateUser } = useRecordWriter();
  const { loadBudget } = useUser();
  const { values, errors, isDirty, setFields, submit } = useForm(
    () => formatLoadBudget(loadBudget),
    validateLoadBudget,
  );
  const { leavePage, discardModalProps } = useDiscardGuard(isDirty);

  async function saveLoadBudget() {
    if (await updateUser({ loadBudget: parseLoadBudget(values) })) leavePage();
  }

  return (
    <Page
      header={<PageHeader title={t('loadBudget.title')} exit="close" />}
      footer={<Button label={t('common.save')} onPress={() => submit(saveLoadBudget)} />}
    >
      <Text variant="secondary">{t('loadBudget.hint')}</Text>
      {ZONES.map((zone) => (
        <Card key={zone}>
          <NumberStepper
            label={t('loadBudget.label', { zone: t(`zones.${zone}`) })}
            text={values[zone]}
            onChangeText={(text) => setFields({ [zone]: text })}
            error={errors[zone]}
            maxValue={getLimits('user').loadBudget[zone].maximum}
          />
        </Card>
      ))}
      <ConfirmModal {...discardModalProps} />
    </Page>
  );
}
