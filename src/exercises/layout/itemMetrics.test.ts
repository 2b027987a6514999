import {getFigureScale} from '../../components/figures/drawFigure';
import {getSharedScaleSize} from './itemMetrics';

const SIZE = {width: 300, height: 150};

function createGroup(count) {
  return {figure: {kind: 'group', image: 'red_apple', count}, description: ''};
}

test('groups of 2 and 5 in one set are drawn at the same scale', () => {
  const items = [createGroup(2), createGroup(5)];
  const [firstScale, secondScale] = items.map(item => {
    const {width, height} = getSharedScaleSize(item, items, SIZE);
    return getFigureScale(item.figure, width, height);
  });
  expect(firstScale).toBeCloseTo(secondScale);
});

test('a figure of another kind does not shrink a group', () => {
  const group = createGroup(1);
  const clock = {figure: {kind: 'clock', hour: 3, minute: 0}, description: ''};
  expect(getSharedScaleSize(group, [group, clock], SIZE)).toEqual(SIZE);
});
