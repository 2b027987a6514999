import romania from '@svg-maps/romania';
import {Circle, Path} from 'react-native-svg';
import {CAPITAL_NAME} from '../../../domain/content/counties';
import type {FigureOf} from '../../../domain/content/figure';
import {hues} from '../../../theme/colors';
import type {Drawing} from '../drawing';
import {OUTLINE} from '../palette';

/** The map names the capital in English, so it is found by its id. */
const CAPITAL_ID = 'ro-b';
const CAPITAL_CENTER = {cx: 381, cy: 358};

export function drawCountyMap({counties}: FigureOf<'countyMap'>): Drawing {
  const [, , width, height] = romania.viewBox.split(' ').map(Number);
  const coloredNames = new Set<string>(counties);
  return {
    width,
    height,
    content: (
      <>
        {romania.locations.map(({id, name, path}) => (
          <Path
            key={id}
            d={path}
            {...OUTLINE}
            stroke={hues.green.dark}
            strokeWidth={1.8}
            fill={
              coloredNames.has(id === CAPITAL_ID ? CAPITAL_NAME : name)
                ? hues.pink.base
                : hues.green.tint
            }
          />
        ))}
        {coloredNames.has(CAPITAL_NAME) && (
          <Circle
            {...CAPITAL_CENTER}
            r={26}
            stroke={hues.pink.dark}
            strokeWidth={7}
            fill="none"
          />
        )}
      </>
    ),
  };
}
