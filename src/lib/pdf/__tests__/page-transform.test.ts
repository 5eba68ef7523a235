import { applyGesture, createFitTransform } from '../page-transform';

const layout = { page: { width: 3840, height: 1920 }, viewport: { width: 400, height: 800 } };
const zoomedTransform = { scale: 1, x: -1000, y: -500 };
const center = { x: 200, y: 400 };

it('fits the whole page inside the margin and centers it', () => {
  expect(createFitTransform(layout)).toEqual({ scale: 0.1, x: 8, y: 304 });
});

it('keeps the content under the fingers while zooming', () => {
  const gesture = { from: center, to: center, zoomFactor: 2 };

  expect(applyGesture(zoomedTransform, gesture, layout)).toEqual({ scale: 2, x: -2200, y: -1400 });
});

it('stops a drag at the edge of the page', () => {
  const gesture = { from: center, to: { x: 5000, y: -5000 }, zoomFactor: 1 };

  expect(applyGesture(zoomedTransform, gesture, layout)).toEqual({ scale: 1, x: 8, y: -1128 });
});

it('zooms out no further than the whole page', () => {
  const gesture = { from: center, to: center, zoomFactor: 0.001 };

  expect(applyGesture(zoomedTransform, gesture, layout)).toEqual(createFitTransform(layout));
});

it('does not drift when a pinch continues at the largest scale', () => {
  const gesture = { from: center, to: center, zoomFactor: 100 };
  const largestTransform = applyGesture(zoomedTransform, gesture, layout);

  expect(applyGesture(largestTransform, gesture, layout)).toEqual(largestTransform);
});
