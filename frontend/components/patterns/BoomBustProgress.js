import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHistory, useItems, useLocalValue } from '../../context/RecordsContext';
import { useTheme } from '../../context/ThemeContext';
import { countMissingDays } from '../../domain/boomBust';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useSubscription } from '../../hooks/useSubscription';
import { SPACING } from '../../styles/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** Archived check-ins count too, so the number shows only after they have loaded. */
function MissingDaysLine({ onHide }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { items: checkIns, status } = useHistory('checkIn');
  if (status !== 'loaded') return null;

  return (
    <View style={styles.line}>
      <Icon name="chart-bell-curve" size={20} color={colors.textSecondary} />
      <Text variant="secondary" style={styles.text}>
        {t('boomBust.progress', { count: countMissingDays(checkIns) })}
      </Text>
      <IconButton
        variant="plain"
        icon="close"
        color={colors.textSecondary}
        label={t('boomBust.hideProgress')}
        onPress={onHide}
      />
    </View>
  );
}

function ProgressUntilComplete() {
  const { setLocalValues } = useRecordWriter();
  const isComplete = countMissingDays(useItems('checkIn')) === 0;
  const hideProgress = useCallback(
    () => setLocalValues({ isBoomBustProgressHidden: true }),
    [setLocalValues],
  );

  // Stored, so that a later launch with few recent check-ins does not read the archive to count them again.
  useEffect(() => {
    if (isComplete) hideProgress();
  }, [isComplete, hideProgress]);

  return !isComplete && <MissingDaysLine onHide={hideProgress} />;
}

/** Tells a subscriber how many days of check-ins boom-bust still needs, until it has them or they hide the line. */
export function BoomBustProgress() {
  const { canEdit } = useSubscription();
  const isHidden = useLocalValue('isBoomBustProgressHidden');
  return canEdit && !isHidden && <ProgressUntilComplete />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
