import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import type {Item} from '../../domain/content/exercise';
import {colors} from '../../theme/colors';
import {HANDLE_WIDTH, type TilePositions} from '../layout/boardLayout';
import {ItemContent} from '../shared/ItemContent';

interface TileContentProps {
  item: Item;
  positions: TilePositions;
  isMovable: boolean;
}

export function TileContent({
  item,
  positions: {itemLayout, hasHandle},
  isMovable,
}: TileContentProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.item}>
        <ItemContent item={item} layout={itemLayout} />
      </View>
      {hasHandle && (
        <View style={styles.handle}>
          {isMovable && (
            <Icon
              name="drag-vertical"
              size={HANDLE_WIDTH}
              color={colors.secondaryText}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  item: {flex: 1},
  handle: {width: HANDLE_WIDTH},
});
