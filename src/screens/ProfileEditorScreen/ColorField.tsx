import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {PressableCard} from '../../components/PressableCard';
import {HUES, type Hue} from '../../domain/hue';
import {editorStrings} from '../../strings/adults';
import {colors, getBaseSurface} from '../../theme/colors';
import {MINIMUM_TOUCH_SIZE, radii} from '../../theme/layout';
import {Section} from '../adults/Section';
import {Grid} from '../layout/Grid';

interface ColorFieldProps {
  selectedHue: Hue;
  onSelect: (hue: Hue) => void;
}

export function ColorField({
  selectedHue,
  onSelect,
}: ColorFieldProps): ReactElement {
  return (
    <Section title={editorStrings.color}>
      <Grid role="radiogroup" aria-label={editorStrings.color} columnCount={4}>
        {HUES.map(hue => (
          <PressableCard
            key={hue}
            role="radio"
            aria-label={editorStrings.colorNames[hue]}
            aria-checked={hue === selectedHue}
            onPress={() => onSelect(hue)}
            surface={getBaseSurface(hue)}
            radius={radii.small}
            contentStyle={styles.swatch}>
            {hue === selectedHue && (
              <Icon name="check-bold" size={26} color={colors.textOnBase} />
            )}
          </PressableCard>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: {
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
