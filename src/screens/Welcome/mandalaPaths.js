/** The half mandala's centre is (0, 0); it rises towards negative y. */
export const MANDALA_RADIUS = 150;

const POINT_SPACING = 1.7;
const DISSOLVE_START_X = -6;

const ARC_RADII = [9, 15, 46, 50];
/** `petalCount` petals share the half circle; a shifted ring sits between the tips of another. */
const PETAL_RINGS = [
  { petalCount: 5, baseRadius: 15, tipRadius: 44 },
  { petalCount: 8, baseRadius: 50, tipRadius: 96 },
  { petalCount: 8, baseRadius: 92, tipRadius: 138, isShifted: true },
];

const createRange = (length) => Array.from({ length }, (_, index) => index);

/** Samples `getPolarPoint`, which maps 0–1 to `[radius, angle]`, along about `length` units. */
function sampleCurve(length, getPolarPoint) {
  const segmentCount = Math.ceil(length / POINT_SPACING);
  return createRange(segmentCount + 1).map((index) => {
    const [radius, angle] = getPolarPoint(index / segmentCount);
    return { x: -radius * Math.cos(angle), y: -radius * Math.sin(angle) };
  });
}

const sampleArc = (radius) => sampleCurve(Math.PI * radius, (t) => [radius, Math.PI * t]);

/** The two edges of a pointed arch, an inner copy of them, and a vein. */
function samplePetal({ baseRadius, tipRadius, angle, halfAngle }) {
  const height = tipRadius - baseRadius;
  const sampleEdge = (widthRatio, heightRatio) =>
    sampleCurve(height * heightRatio * (1 + 0.3 * Math.abs(widthRatio)), (t) => [
      baseRadius + height * heightRatio * t,
      angle + widthRatio * halfAngle * Math.cos((Math.PI / 2) * t ** 1.5) ** 1.25,
    ]);
  const edges = [
    sampleEdge(1, 1),
    sampleEdge(-1, 1),
    sampleEdge(0.58, 0.7),
    sampleEdge(-0.58, 0.7),
  ];
  return [...edges, sampleEdge(0, 0.38)];
}

function sampleRing({ petalCount, isShifted, ...radii }) {
  const halfAngle = Math.PI / petalCount / 2;
  return createRange(isShifted ? petalCount - 1 : petalCount).flatMap((index) =>
    samplePetal({ ...radii, halfAngle, angle: halfAngle * (2 * index + (isShifted ? 2 : 1)) }),
  );
}

/** A repeatable value in 0–1, so that every launch draws the same picture. */
const getNoise = ({ x, y }, seed) => Math.abs(Math.sin(x * 12.99 + y * 78.23 + seed) * 43758.5) % 1;

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Further right, fewer points survive and they drift further from their line. */
function formatDot(point) {
  const progress = (point.x - DISSOLVE_START_X) / MANDALA_RADIUS;
  if (getNoise(point, 0) < progress * 0.75) return '';
  const drift = 9 * progress ** 2;
  const x = point.x + drift * getNoise(point, 1) * 1.5;
  const y = point.y + drift * (getNoise(point, 2) - 0.8);
  return `M${formatPoint({ x, y })}h.1`;
}

/**
 * A fine-line tattoo whose left half is whole and whose right half has broken up into dots.
 * @returns {{linePath: string, dotPath: string}} SVG path data, to be stroked with round caps.
 */
export function buildMandalaPaths() {
  const curves = [...ARC_RADII.map(sampleArc), ...PETAL_RINGS.flatMap(sampleRing)];
  const isDissolved = (point) => point.x > DISSOLVE_START_X;
  const lines = curves
    .map((points) => points.filter((point) => !isDissolved(point)))
    .filter((points) => points.length > 1);
  return {
    linePath: lines.map((points) => `M${points.map(formatPoint).join('L')}`).join(''),
    dotPath: curves.flat().filter(isDissolved).map(formatDot).join(''),
  };
}
