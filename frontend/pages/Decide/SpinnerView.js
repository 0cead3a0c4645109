import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Page } from '../../components/layout/Page';
import { SyncNotice } from '../../components/SyncNotice';
import { Text } from '../../components/Text';
import { getLabelLayout } from '../../domain/spinners';
import { SPACING } from '../../styles/tokens';
import { useSpin } from './useSpin';
import { Wheel, getSliceTone } from './Wheel';

const MAX_WHEEL_SIZE = 320;
const MIN_WHEEL_SIZE = 180;
// The height of everything else on the page, down to the result, without the safe-area insets.
const RESERVED_HEIGHT = 396;
// Labels on the wheel have a fixed size, so a small wheel or large text gets the numbered list.
const MIN_LABELLED_WHEEL_SIZE = 240;
const MAX_FONT_SCALE = 1.3;
const LARGE_TEXT_MAX_LENGTH = 24;

function getHeadingVariant(text) {
  return text.length > LARGE_TEXT_MAX_LENGTH ? 'section' : 'title';
}

function OptionLegend({ options }) {
  return (
    <ListCard>
      {options.map((option, index) => (
        <View key={index} accessible style={styles.legendRow}>
          <Chip label={index + 1} tone={getSliceTone(index, options.length)} />
          <Text style={styles.legendText}>{option}</Text>
        </View>
      ))}
    </ListCard>
  );
}

function SpinResult({ result, isSpinning }) {
  const { t } = useTranslation();
  return (
    <View style={styles.result}>
      {result ? (
        <>
          <Text variant="secondary">{t('spinner.result')}</Text>
          <Text variant={getHeadingVariant(result)} align="center" style={styles.resultText}>
            {result}
          </Text>
        </>
      ) : (
        <Text variant="secondary" align="center">
          {t(isSpinning ? 'spinner.spinning' : 'spinner.fairness')}
        </Text>
      )}
    </View>
  );
}

/** One spinner: its wheel, its result and its actions. */
export function SpinnerView({ header, spinner, onOpenList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { spinWheel, isSpinning, ...wheelState } = useSpin(spinner);
  const { name, options } = spinner;
  const result = options[wheelState.resultIndex];
  const availableHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const size = Math.max(MIN_WHEEL_SIZE, Math.min(MAX_WHEEL_SIZE, width - 2 * SPACING.page, availableHeight));
  const isTextLarge = fontScale > MAX_FONT_SCALE;
  const hasRoomForLabels = size >= MIN_LABELLED_WHEEL_SIZE && !isTextLarge;
  const labelLayout = hasRoomForLabels ? getLabelLayout(options) : 'numbered';
  const resultView = <SpinResult result={result} isSpinning={isSpinning} />;

  return (
    <Page
      header={header}
      footer={
        <>
          <Button
            label={t(result ? 'spinner.spinAgain' : 'spinner.spin')}
            disabled={isSpinning}
            onPress={spinWheel}
          />
          <ButtonRow>
            <Button
              variant="quiet"
              label={t('spinner.edit')}
              onPress={() => navigation.navigate('SpinnerEditor', { spinnerId: spinner.id })}
            />
            <Button variant="quiet" label={t('spinner.list')} onPress={onOpenList} />
          </ButtonRow>
        </>
      }
    >
      <Text
        variant={getHeadingVariant(name)}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      {/* Large text pushes what is below the wheel off the screen. */}
      {isTextLarge && resultView}
      <Wheel
        label={t('spinner.wheelLabel', { options: options.join(', ') })}
        options={options}
        labelLayout={labelLayout}
        size={size}
        {...wheelState}
      />
      {!isTextLarge && resultView}
      {labelLayout === 'numbered' && <OptionLegend options={options} />}
      <SyncNotice />
    </Page>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: SPACING.tiny },
  result: { alignItems: 'center', minHeight: 54 },
  resultText: { alignSelf: 'stretch' },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: SPACING.gap },
  legendText: { flex: 1 },
});
