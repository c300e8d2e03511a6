import { createSpeedMeter } from './speed-meter';

test('no speed is given before half a second has been measured', () => {
  const measureSpeed = createSpeedMeter();
  expect([measureSpeed(0, 0), measureSpeed(500, 100)]).toEqual([null, null]);
});

test('the speed forgets a fast start', () => {
  const measureSpeed = createSpeedMeter();
  measureSpeed(0, 0);
  const speeds = [1, 2, 3, 4, 5, 6, 7].map((second) => measureSpeed(1_000_000 + 100 * second, 1000 * second));
  expect(speeds.at(-1)).toBe(100);
});
