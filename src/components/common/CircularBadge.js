// A ring with text along its edge and `children` at its centre. `color` is a colour token name.
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Text } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider.js';
import { FONTS } from '../../theme/typography.js';

const DEFAULT_PHRASES = ['Wayside', 'History along the road'];
const MIN_CHARACTER_COUNT = 20;
const MAX_FONT_SIZE = 8.5;
// The sum of the font sizes that fit around the ring, in viewBox units.
const RING_CAPACITY = 340;

export function CircularBadge({
  phrases = DEFAULT_PHRASES,
  size = 148,
  color = 'textPrimary',
  rotationDegrees = 0,
  label,
  style,
  children,
}) {
  const stroke = useTheme().colors[color];
  const text = `${phrases.join(' · ')} · `.toUpperCase();
  const characters = [...text.repeat(Math.ceil(MIN_CHARACTER_COUNT / text.length))];
  const fontSize = Math.min(MAX_FONT_SIZE, RING_CAPACITY / characters.length);
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View
      {...accessibilityProps}
      style={[
        styles.container,
        { width: size, height: size, transform: [{ rotate: `${rotationDegrees}deg` }] },
        style,
      ]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle cx={50} cy={50} r={49} fill="none" stroke={stroke} strokeWidth={0.9} />
        <Circle
          cx={50}
          cy={50}
          r={33}
          fill="none"
          stroke={stroke}
          strokeWidth={0.6}
          strokeDasharray="1.6 2.4"
        />
        {/* Each character is rotated into position, so that any text closes the ring evenly. */}
        {characters.map((character, index) => (
          <Text
            key={index}
            x={50}
            y={9 + fontSize * 0.36}
            fill={stroke}
            fontFamily={FONTS.mono}
            fontSize={fontSize}
            textAnchor="middle"
            transform={`rotate(${(index * 360) / characters.length} 50 50)`}
          >
            {character}
          </Text>
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
