import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../ListRow';

/** A row named by its title alone; a screen reader reads the subtitle as its hint. */
export function SettingRow({ title, subtitle, ...rowProps }) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={title}
      accessibilityHint={subtitle}
      {...rowProps}
    />
  );
}

/** A SettingRow that opens the page routeName. */
export function LinkRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <SettingRow onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}
