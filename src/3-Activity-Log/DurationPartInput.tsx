import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { NumberInput } from '../components/NumberInput';
import { createThemedStyles, textStyles } from '../theme';

// Below this window width, four digits and their units fit between the buttons only if smaller.
const MIN_WIDTH_FOR_HERO_SIZE = 380;
const COMPACT_FONT_SIZE_PER_WIDTH = 0.125;
const DIGIT_WIDTH_EM = 0.66;
const UNIT_SIZE_EM = 0.43;
const HIT_SLOP = { left: 8, right: 16 };

interface DurationPartInputProps {
  label: string;
  unit: string;
  value: number;
  onChange(value: number): void;
}

/** The hours or the minutes of a duration, as a large figure that can be typed over. */
export function DurationPartInput({
  label,
  unit,
  value,
  onChange,
}: DurationPartInputProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  // An emptied field counts as 0, but stays empty so that the next digit stands alone.
  const [isEmptied, setIsEmptied] = useState(false);
  const fontSize =
    width < MIN_WIDTH_FOR_HERO_SIZE
      ? width * COMPACT_FONT_SIZE_PER_WIDTH
      : textStyles.hero.fontSize;

  function changeText(text: string): void {
    if (/^\d{0,2}$/.test(text)) {
      setIsEmptied(text === '');
      onChange(Number(text));
    }
  }

  return (
    <View style={styles.part}>
      <NumberInput
        aria-label={label}
        value={isEmptied && value === 0 ? '' : String(value)}
        onChangeText={changeText}
        onBlur={() => setIsEmptied(false)}
        maxFontSizeMultiplier={1}
        hitSlop={HIT_SLOP}
        style={[
          textStyles.hero,
          styles.input,
          { fontSize, width: String(value).length * DIGIT_WIDTH_EM * fontSize },
        ]}
      />
      <AppText
        aria-hidden
        variant="statistic"
        color="textMuted"
        maxFontSizeMultiplier={1}
        style={{ fontSize: UNIT_SIZE_EM * fontSize }}
      >
        {unit}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  part: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  input: { padding: 0, textAlign: 'center', color: colors.text },
}));
