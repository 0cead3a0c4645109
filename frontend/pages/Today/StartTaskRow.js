import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStartTask } from '../../hooks/useStartTask';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE } from '../../styles/tokens';

const ICON_SIZE = 30;

/** The last row of "Fits today". It opens a focus session for task. */
export function StartTaskRow({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { primary } = useTheme().colors;
  const startTask = useStartTask();

  async function openSession() {
    if (await startTask(task.id)) navigation.navigate('FocusSession');
  }

  return (
    <Touchable onPress={openSession} style={styles.row}>
      <Icon name="play-circle" size={ICON_SIZE} color={primary} />
      <Text variant="label" color={primary} numberOfLines={1} style={styles.label}>
        {t('focus.startTask', { title: task.title })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: MIN_TARGET_SIZE - ICON_SIZE,
    minHeight: BUTTON_HEIGHT,
  },
  label: { flex: 1 },
});
