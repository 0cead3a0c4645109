import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionGroup } from '../../components/inputs/OptionGroup';
import { PageHeader } from '../../components/layout/PageHeader';
import { useLocalValue } from '../../context/RecordsContext';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { SPACING } from '../../styles/tokens';
import { DecisionsView } from './DecisionsView';
import { SpinnersView } from './SpinnersView';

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
      <View style={styles.switcher}>
        <OptionGroup
          isLabelHidden
          label={t('decide.viewLabel')}
          options={Object.keys(VIEWS).map((value) => ({ value, label: t(`decide.views.${value}`) }))}
          value={viewName}
          onChange={(decideView) => setLocalValues({ decideView })}
        />
      </View>
    </>
  );
  return <SelectedView header={header} />;
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.gap },
});
