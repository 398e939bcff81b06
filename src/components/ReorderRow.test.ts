import { findDropIndex } from './ReorderRow';

const ROW_HEIGHTS = [60, 60, 100, 60];

test.each([
  ['stays before the middle of the next row', 0, 29, 0],
  ['passes the next row after its middle', 0, 31, 1],
  ['needs more distance to pass a taller row', 1, 49, 1],
  ['moves up', 3, -131, 1],
  ['stops at the last row', 0, 900, 3],
  ['stops at the first row', 2, -900, 0],
])('a dragged row %s', (_name, fromIndex, offset, expectedIndex) => {
  expect(findDropIndex(ROW_HEIGHTS, fromIndex, offset)).toBe(expectedIndex);
});
