import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {FigureView} from '../../src/components/figures/FigureView';
import type {Figure} from '../../src/domain/content/figure';
import {colors} from '../../src/theme/colors';

/** The boxes of an illustration, an option and a tile. */
const BOX_SIZES = [
  {width: 300, height: 130},
  {width: 110, height: 100},
  {width: 56, height: 56},
];

export function FigureGallery({figures}: {figures: Figure[]}): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.gallery}>
      {figures.map((figure, index) => (
        <View key={index} style={styles.sample}>
          {BOX_SIZES.map(size => (
            <View key={size.width} style={styles.box}>
              <FigureView figure={figure} {...size} />
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  gallery: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    padding: 8,
    backgroundColor: colors.border,
  },
  sample: {flexDirection: 'row', alignItems: 'center', gap: 3},
  box: {backgroundColor: colors.card},
});
