import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/layout/PageHeader';
import { useLocalValue } from '../../context/RecordsContext';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { DecisionsView } from './DecisionsView';
import { SpinnersView } from './SpinnersView';
import { ViewSwitcher } from './ViewSwitcher';

const VIEWS = { decisions: DecisionsView, spinners: SpinnersView };

/** Opens on the view that the member used last. */
export function DecidePage() {
  const { t } = useTranslation();
  const { setLocalValues } = useRecordWriter();
  const viewName = useLocalValue('decideView') ?? 'decisions';
  const SelectedView = VIEWS[viewName];

  const header = (
    <>
      <PageHeader title={t('decide.title')} />
      <ViewSwitcher
        label={t('decide.viewLabel')}
        options={Object.keys(VIEWS).map((value) => ({ value, label: t(`decide.views.${value}`) }))}
        value={viewName}
        onChange={(decideView) => setLocalValues({ decideView })}
      />
    </>
  );
  return <SelectedView header={header} />;
}
