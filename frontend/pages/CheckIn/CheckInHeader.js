import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/layout/PageHeader';
import { ChoiceModal } from '../../components/modals/ChoiceModal';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CHECK_IN_KINDS } from '../../domain/checkIns';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { HEADER_MAX_FONT_SCALE } from '../../styles/tokens';

/** The title is a button that changes the kind of check-in. */
export function CheckInHeader({ kind, onChangeKind }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  return (
    <PageHeader exit="close">
      <Touchable
        accessibilityHint={t('checkIn.changeKind')}
        onPress={() => setIsChoosingKind(true)}
        style={styles.button}
      >
        <Text
          role="heading"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          variant={isNarrow ? 'button' : 'section'}
          style={styles.title}
        >
          {t(`checkIn.kinds.${kind}`)}
        </Text>
        <Icon name="menu-down" size={20} />
      </Touchable>
      <ChoiceModal
        visible={isChoosingKind}
        onClose={() => setIsChoosingKind(false)}
        title={t('checkIn.changeKind')}
        options={CHECK_IN_KINDS.map((value) => ({ value, title: t(`checkIn.kinds.${value}`) }))}
        value={kind}
        onChange={onChangeKind}
      />
    </PageHeader>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
