import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { getSliceAngle } from '../../domain/spinners';

// Lengths are fractions of the wheel's diameter, measured from its centre.
const VIEW_BOX = '-0.5 -0.5 1 1';
const SLICE_RADIUS = 0.465;
const LABEL_GEOMETRY = {
  upright: { radius: 0.305, width: 0.29, fontSize: 0.048, lineCount: 2 },
  radial: { radius: 0.28, width: 0.35, fontSize: 0.044, lineCount: 1 },
  numbered: { radius: 0.35, width: 0.16, fontSize: 0.062, lineCount: 1 },
};
const LABEL_HEIGHT = 0.14;
const POINTER_WIDTH = 30;
const POINTER_OVERHANG = 12;
const SLICE_TONES = ['GO', 'Caution', 'Stop'];

/** Returns the tone of a slice. No two adjacent slices share one, including the last and the first. */
export function getSliceTone(optionIndex, optionCount) {
  const toneIndex = optionIndex % SLICE_TONES.length;
  const repeatsFirstTone = optionIndex === optionCount - 1 && toneIndex === 0;
  return SLICE_TONES[repeatsFirstTone ? 1 : toneIndex];
}

/** Returns the point at radius and angle, in degrees clockwise from the top. */
function getPoint(angle, radius) {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

function buildSlicePath(optionIndex, optionCount) {
  const [start, end] = [-0.5, 0.5].map((offset) => {
    const { x, y } = getPoint(getSliceAngle(optionIndex + offset, optionCount), SLICE_RADIUS);
    return `${x.toFixed(4)} ${y.toFixed(4)}`;
  });
  return `M 0 0 L ${start} A ${SLICE_RADIUS} ${SLICE_RADIUS} 0 0 1 ${end} Z`;
}

/** Returns the rotation on the wheel at which a label is not upside down once the wheel stops. */
function getLabelRotation(labelLayout, sliceAngle, restRotation) {
  if (labelLayout !== 'radial') return -restRotation;
  const isOnRightHalf = Math.round(sliceAngle + restRotation) % 360 < 180;
  return sliceAngle + (isOnRightHalf ? -90 : 90);
}

function SliceLabel({ text, sliceAngle, restRotation, labelLayout, size }) {
  const { radius, width, fontSize, lineCount } = LABEL_GEOMETRY[labelLayout];
  const { x, y } = getPoint(sliceAngle, radius);
  const boxStyle = {
    left: size * (0.5 + x - width / 2),
    top: size * (0.5 + y - LABEL_HEIGHT / 2),
    width: size * width,
    height: size * LABEL_HEIGHT,
    transform: [{ rotate: `${getLabelRotation(labelLayout, sliceAngle, restRotation)}deg` }],
  };
  return (
    <View style={[styles.label, boxStyle]}>
      <Text
        variant="bodyStrong"
        align="center"

        allowFontScaling={false}
        numberOfLines={lineCount}
        style={{ fontSize: size * fontSize, lineHeight: size * fontSize * 1.25 }}
      >
        {text}
      </Text>
    </View>
  );
}

/** @param rotation a shared value in degrees, which stops at restRotation plus whole turns */
export function Wheel({ label, options, labelLayout, resultIndex, rotation, restRotation, size }) {
  const { colors, isDark } = useTheme();
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Animated.View testID="wheel" style={[{ width: size, height: size }, rotationStyle]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle r={0.497} fill={colors.surface} stroke={colors.divider} strokeWidth={0.004} />
          {options.map((_, index) => (
            <Path
              key={index}
              d={buildSlicePath(index, options.length)}
              fill={colors.tones[getSliceTone(index, options.length)].container}
              stroke={colors.surface}
              strokeWidth={0.012}
              strokeLinejoin="round"
            />
          ))}
          {resultIndex >= 0 && (
            <Path
              d={buildSlicePath(resultIndex, options.length)}
              fill={isDark ? colors.tones.GO.container : colors.tones.GO.fill}
              stroke={isDark ? colors.primary : colors.surface}
              strokeWidth={0.012}
              strokeLinejoin="round"
            />
          )}
          <Circle r={0.08} fill={colors.surface} />
          <Circle r={0.026} fill={colors.text} />
        </Svg>
        {options.map((option, index) => (
          <SliceLabel
            key={index}
            text={labelLayout === 'numbered' ? index + 1 : option}

            sliceAngle={getSliceAngle(index, options.length)}
            restRotation={restRotation}
            labelLayout={labelLayout}
            size={size}
          />
        ))}
      </Animated.View>
      <Svg width={POINTER_WIDTH} height={POINTER_WIDTH} viewBox="0 0 30 30" style={styles.pointer}>
        <Path
          d="M 3 3 H 27 L 15 27 Z"
          fill={colors.text}
          stroke={colors.text}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotated square must not widen the page.
  frame: { alignItems: 'center', paddingTop: POINTER_OVERHANG, overflow: 'hidden' },
  label: { position: 'absolute', justifyContent: 'center' },
  pointer: { position: 'absolute', top: 0 },
});
