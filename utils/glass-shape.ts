/** The glass of Today, Setup and the app icon, in SVG units. */
export const GLASS_SHAPE = {
  width: 100,
  height: 136,
  outline: 'M8 2H92Q98.5 2 98 8.5L88.5 116Q87 134 69 134H31Q13 134 11.5 116L2 8.5Q1.5 2 8 2Z',
  highlight: 'M15 20L23 106',
  bubbles: [
    { cx: 64, cy: 78, r: 3.4 },
    { cx: 72, cy: 93, r: 2.2 },
    { cx: 55, cy: 102, r: 2.6 },
  ],
};

const EMPTY_SURFACE_Y = 134;
const FULL_SURFACE_Y = 14;
const WAVELENGTH = 80;

export function getSurfaceY(level: number): number {
  'worklet';
  return EMPTY_SURFACE_Y + level * (FULL_SURFACE_Y - EMPTY_SURFACE_Y);
}

/** `phase` counts wavelengths. The wave is lowest at multiples of 0.5, where it rests. */
export function buildWavePath(level: number, phase: number): string {
  'worklet';
  const amplitudeFactor = 1 + 0.7 * Math.sin(2 * Math.PI * phase) ** 2;
  const amplitude = 8 * amplitudeFactor * Math.min(1, level * 10);
  const startX = (phase - Math.floor(phase) - 1.25) * WAVELENGTH;
  const firstCrest = `q${WAVELENGTH / 4} ${-amplitude} ${WAVELENGTH / 2} 0`;
  const laterCurves = `t${WAVELENGTH / 2} 0`.repeat(4);
  return `M${startX} ${getSurfaceY(level)}${firstCrest}${laterCurves}V${EMPTY_SURFACE_Y}H${startX}Z`;
}
