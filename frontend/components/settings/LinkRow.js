import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../ListRow';

/** A row that opens the page routeName. Its title is its accessible name, and its subtitle the hint. */
export function LinkRow({ routeName, title, subtitle, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );
}
