import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';

/** Says that a comparison leaves earlier years out, and offers to include them. */
export function EarlierYearsPrompt({ onInclude }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text variant="secondary" align="center">
        {t('patterns.lastYearOnly')}
      </Text>
      <Button variant="link" isSmall label={t('patterns.includeEarlier')} onPress={onInclude} />
    </View>
  );
}
