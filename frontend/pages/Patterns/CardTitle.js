import { Text } from '../../components/Text';

export function CardTitle(textProps) {
  return <Text variant="bodyStrong" role="heading" {...textProps} />;
}
