import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getLimits } from '../../domain/validation';
import { SPACING } from '../../styles/tokens';
import { Icon } from '../Icon';
import { TextModal } from '../modals/TextModal';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Shows what a request sends, and edits it on a tap. onSave(text) resolves with whether it was saved. */
export function PreparedMessage({ message, onSave }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={t('contactRequest.editMessage', { message })}
        onPress={() => setIsEditing(true)}
        style={styles.row}
      >
        <Text variant="secondary" numberOfLines={3} style={styles.text}>
          {t('contactRequest.preparedMessage', { message })}
        </Text>
        <Icon name="pencil-outline" color={colors.primary} />
      </Touchable>
      <TextModal
        multiline
        isLabelHidden
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('contactRequest.messageTitle')}
        label={t('contactRequest.messageLabel')}
        hint={t('contactRequest.messageHint')}
        initialText={message}
        limits={getLimits('supportRequest').message}
        requiredKey="contactRequest.messageRequired"
        onSave={onSave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, marginVertical: -SPACING.tiny },
  text: { flex: 1 },
});
