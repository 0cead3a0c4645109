import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useDeviceValue } from '../../context/DeviceValuesContext';
import { useUser } from '../../context/RecordsContext';
import { useTheme } from '../../context/ThemeContext';
import { createPreset } from '../../domain/sensory';
import { getLimits } from '../../domain/validation';
import { usePresetPreview } from '../../hooks/usePresetPreview';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { SPACING } from '../../styles/tokens';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { EmptyState } from '../EmptyState';
import { Page } from '../layout/Page';
import { PageHeader } from '../layout/PageHeader';
import { TextModal } from '../modals/TextModal';
import { Text } from '../Text';
import { ToastHost } from '../toast';

const LARGEST_TEXT_MAX_LENGTH = 120;
const MAX_FONT_SCALE = 1.3;
// A dim, low-contrast screen is hard for another person to read at arm's length.
const READER_PRESET = createPreset({ brightness: 0.7, contrast: 'normal' });

/** Shows the member's message in large text. It is a modal, not a route, so that it opens in every stage. */
export function CommunicationCardModal({ onClose }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { reduceMotion } = useTheme();
  const { updateUser } = useRecordWriter();
  const { communicationCard: message } = useUser();
  const isPresetOn = Boolean(useDeviceValue('activePreset'));
  const [isEditing, setIsEditing] = useState(false);
  const [isBrightened, setIsBrightened] = useState(false);
  usePresetPreview(isPresetOn && isBrightened ? READER_PRESET : null);

  const openEditor = () => setIsEditing(true);
  const saveMessage = (communicationCard) => updateUser({ communicationCard });

  const footer = (
    <ButtonRow>
      {isPresetOn && (
        <Button
          variant="quiet"
          icon="brightness-6"
          label={t(isBrightened ? 'sensory.card.dim' : 'sensory.card.brighten')}
          onPress={() => setIsBrightened(!isBrightened)}
        />
      )}
      <Button variant="quiet" icon="pencil-outline" label={t('sensory.card.edit')} onPress={openEditor} />
    </ButtonRow>
  );

  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('sensory.card.title')}
      animationType={reduceMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Page
        isScrollable={!message}
        header={
          <PageHeader
            title={t('sensory.card.title')}
            exit="close"
            onExit={onClose}
            hasSupportButton={false}
          />
        }
        footer={message ? footer : null}
      >
        {message ? (
          <ScrollView tabIndex={0} contentContainerStyle={styles.message}>
            <Text
              variant={message.length > LARGEST_TEXT_MAX_LENGTH ? 'title' : 'display'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {message}
            </Text>
          </ScrollView>
        ) : (
          <>
            <EmptyState
              icon="card-text-outline"
              tone="Stop"
              title={t('sensory.card.emptyTitle')}
              message={t('sensory.card.emptyMessage')}
              action={{ label: t('sensory.card.write'), onPress: openEditor }}
            />
            <Text variant="secondary" align="center">
              {t('sensory.card.exampleIntroduction')}
            </Text>
            <Text align="center">{t('common.quoted', { text: t('sensory.card.example') })}</Text>
            <Button
              variant="link"
              tone="Stop"
              label={t('sensory.card.useExample')}
              onPress={() => saveMessage(t('sensory.card.example'))}
            />
          </>
        )}
      </Page>
      <TextModal
        multiline
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('sensory.card.title')}
        label={t('sensory.card.label')}
        initialText={message}
        limits={getLimits('user').communicationCard}
        onSave={saveMessage}
      />
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, justifyContent: 'center', padding: SPACING.large },
});
