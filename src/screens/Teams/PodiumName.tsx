import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { splitNameLines } from '@/rules/teams/podium';
import { CARD_PADDING, GUTTER } from '@/theme/metrics';

const MIN_FONT_SIZE = 11;
const MAX_FONT_SIZE = 14;
/** The average width of a character as a share of the font size, with room to spare. */
const CHARACTER_WIDTH_RATIO = 0.63;

/** A long name shrinks and then truncates, since wrapping would break it in the middle of a word. */
export function PodiumName({ name }: { name: string }) {
  const positionWidth = (useWindowDimensions().width - 2 * (GUTTER + CARD_PADDING)) / 3;
  const lines = splitNameLines(name);
  const characterCount = Math.max(...lines.map(({ length }) => length));
  const fittedFontSize = positionWidth / (characterCount * CHARACTER_WIDTH_RATIO);
  const fontSize = Math.min(Math.max(fittedFontSize, MIN_FONT_SIZE), MAX_FONT_SIZE);
  return (
    <View style={styles.name}>
      {lines.map((line, index) => (
        <Text
          key={index}
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          isCentered
          style={{ fontSize }}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ name: { alignSelf: 'stretch', marginHorizontal: -2 } });
