const WIDTH = 1200;
const HEIGHT = 900;
const RIDGE_COUNT = 5;

/** Morning, midday, evening and winter light. */
const PALETTES = [
  { sky: '#7FA9C9', horizon: '#F6E3C5', land: '#1F4A45' },
  { sky: '#4F8FCB', horizon: '#DDEBF0', land: '#35521F' },
  { sky: '#4B4A7D', horizon: '#F5B27A', land: '#2A1F35' },
  { sky: '#8797A6', horizon: '#EEF1F2', land: '#5A3A22' },
];

/** Sums sine waves of halving size, which looks like a skyline. Returns a value in about [-2, 2]. */
function getRidgeOffset(x: number, phase: number): number {
  return [1, 2.1, 4.3, 9.2, 19].reduce(
    (sum, frequency) => sum + Math.sin((x / 190 + phase) * frequency) / frequency ** 1.25,
    0,
  );
}

/** Draws a JPEG of receding ridges. Each `sceneIndex` gives a different one. */
export function drawHillScene(sceneIndex: number): Promise<Blob> {
  const { sky, horizon, land } = PALETTES[sceneIndex % PALETTES.length]!;
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d')!;

  const skyGradient = context.createLinearGradient(0, 0, 0, HEIGHT * 0.5);
  skyGradient.addColorStop(0, sky);
  skyGradient.addColorStop(1, horizon);
  context.fillStyle = skyGradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  context.fillStyle = '#FFF8E7';
  context.arc(WIDTH * (0.5 + 0.25 * Math.cos(sceneIndex * 2.4)), HEIGHT * 0.25, 46, 0, 2 * Math.PI);
  context.fill();

  for (let ridgeNumber = 1; ridgeNumber <= RIDGE_COUNT; ridgeNumber += 1) {
    const baseY = HEIGHT * (0.32 + 0.11 * ridgeNumber);
    context.beginPath();
    context.moveTo(0, HEIGHT);
    for (let x = 0; x <= WIDTH; x += 4) {
      context.lineTo(x, baseY + 52 * getRidgeOffset(x, sceneIndex * 7.3 + ridgeNumber * 2.6));
    }
    context.lineTo(WIDTH, HEIGHT);
    context.fillStyle = `color-mix(in srgb, ${land} ${(100 * ridgeNumber) / RIDGE_COUNT}%, ${horizon})`;
    context.fill();
  }
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
