import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../context/ThemeContext';
import { IconButton } from '../IconButton';

export function SupportButton({ variant }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="lifebuoy"
      label={t('support.title')}
      color={colors.tones.Stop.text}
      variant={variant}
      onPress={() => navigation.navigate('Support')}
    />
  );
}
