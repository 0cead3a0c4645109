import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ChoiceList } from '../../components/inputs/ChoiceList';
import { Page } from '../../components/layout/Page';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { useItems, useLocalValue } from '../../context/RecordsContext';
import { sortByField } from '../../domain/sorting';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { SpinnerView } from './SpinnerView';

/** Shows the spinner that the member used last, and a sheet that selects or adds another. */
export function SpinnersView({ header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setLocalValues } = useRecordWriter();
  const spinners = sortByField(useItems('spinner'), 'name');
  const selectedSpinnerId = useLocalValue('selectedSpinnerId');
  const spinner = spinners.find(({ id }) => id === selectedSpinnerId) ?? spinners[0];
  const [isListOpen, setIsListOpen] = useState(false);

  function addSpinner() {
    setIsListOpen(false);
    navigation.navigate('SpinnerEditor');
  }

  function selectSpinner(id) {
    setIsListOpen(false);
    setLocalValues({ selectedSpinnerId: id });
  }

  function describeSpinner({ options, lastResult }) {
    return t(lastResult ? 'spinner.summaryWithResult' : 'spinner.summary', {
      optionCount: options.length,
      lastResult,
    });
  }

  if (!spinner) {
    return (
      <Page header={header} footer={<Button icon="plus" label={t('spinner.add')} onPress={addSpinner} />}>
        <EmptyState icon="chart-pie" title={t('spinner.emptyTitle')} message={t('spinner.emptyMessage')} />
      </Page>
    );
  }

  return (
    <>
      <SpinnerView
        key={JSON.stringify([spinner.id, spinner.options])}
        header={header}
        spinner={spinner}
        onOpenList={() => setIsListOpen(true)}
      />
      <BottomSheet visible={isListOpen} onClose={() => setIsListOpen(false)} title={t('spinner.list')}>
        <ChoiceList
          label={t('spinner.list')}
          options={spinners.map((item) => ({
            value: item.id,
            title: item.name,
            subtitle: describeSpinner(item),
          }))}
          value={spinner.id}
          onChange={selectSpinner}
        />
        <Button variant="tonal" icon="plus" label={t('spinner.add')} onPress={addSpinner} />
      </BottomSheet>
    </>
  );
}
