import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../context/ThemeContext';

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ name, size = 22, color }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={color ?? colors.text} aria-hidden />;
}
