import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { buildReorderChanges } from '../../domain/reorder';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { SPACING } from '../../styles/tokens';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { BottomSheet } from '../modals/BottomSheet';

const INDEX_OFFSETS = { up: -1, down: 1 };

/** Opens a sheet that moves items, which are in their `order`, up and down. It is hidden for fewer than 2. */
export function ReorderButton({ recordType, items, getTitle, label }) {
  const { t } = useTranslation();
  const { write } = useRecordWriter();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  if (items.length < 2) return null;

  async function moveItem(fromIndex, toIndex) {
    if (!(await write(buildReorderChanges(recordType, items, fromIndex, toIndex)))) return;
    AccessibilityInfo.announceForAccessibility(
      t('reorder.moved', { name: getTitle(items[fromIndex]), position: toIndex + 1, total: items.length }),
    );
  }

  const renderMoveButtons = (item, index) => (
    <View style={styles.buttons}>
      {Object.entries(INDEX_OFFSETS).map(([direction, offset]) => (
        <IconButton
          key={direction}
          icon={`arrow-${direction}`}
          label={t(`reorder.${direction}`, { name: getTitle(item) })}
          disabled={!items[index + offset]}
          onPress={() => moveItem(index, index + offset)}
        />
      ))}
    </View>
  );

  return (
    <>
      <Button variant="link" isSmall icon="swap-vertical" label={label} onPress={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} onClose={closeSheet} title={label}>
        <ListCard>
          {items.map((item, index) => (
            <ListRow key={item.id} title={getTitle(item)} trailing={renderMoveButtons(item, index)} />
          ))}
        </ListCard>
        <Button label={t('common.done')} onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.small, marginVertical: -SPACING.tiny },
});
