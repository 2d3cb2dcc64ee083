import { LIMB_EXTENT } from './limbs.js';
import { interpolateSpline } from './math.js';

export const ASPECT_RATIO = 4 / 3;

const TABLE_SIZE = 8192;
const LIMB_LENGTH = LIMB_EXTENT.bottom - LIMB_EXTENT.top;

/**
 * @typedef {object} Pose
 * @property {number} centerX Position of the tattoo's centre, in image widths.
 * @property {number} centerY
 * @property {number} rotationRad Clockwise.
 * @property {number} scale
 */

/**
 * @typedef {object} SurfacePoint
 * @property {number} u Distance around the limb from the tattoo's centre.
 * @property {number} v Distance down the limb from the tattoo's centre.
 * @property {number} lateral -1 at the left silhouette, 1 at the right; beyond that, background.
 */

/**
 * @param {(fraction: number) => number} computeValue
 * @returns {Float32Array}
 */
function createLookupTable(computeValue) {
  return Float32Array.from({ length: TABLE_SIZE + 1 }, (_, index) =>
    computeValue(index / TABLE_SIZE),
  );
}

/**
 * @param {number} fraction Clamped to 0-1.
 * @returns {number}
 */
function getTableIndex(fraction) {
  return fraction <= 0 ? 0 : fraction >= 1 ? TABLE_SIZE : (fraction * TABLE_SIZE) | 0;
}

// A limb is flatter than a cylinder, so the arc length is blended with the chord.
const ARC_LENGTHS = createLookupTable((t) => 0.6 * Math.asin(2 * t - 1) + 0.4 * (2 * t - 1));
const DEPTHS = createLookupTable((t) => 1 - Math.sqrt(1 - (2 * t - 1) ** 2));

/**
 * Varies the framing as a person does who lines a shot up with the previous one.
 * @param {import('./limbs.js').Limb} limb
 * @param {import('./random.js').Random} random
 * @returns {Pose}
 */
export function createPose(limb, random) {
  return {
    centerX: 0.5 + random(-0.014, 0.014),
    centerY: 0.64 + random(-0.014, 0.014),
    rotationRad: ((limb.tiltDeg + random(-1.8, 1.8)) * Math.PI) / 180,
    scale: random(0.98, 1.02),
  };
}

/** Maps image coordinates, in image widths, to the surface of a posed limb. */
export class LimbProjection {
  /** @type {SurfacePoint} Reused between calls, since `projectPoint` runs for every pixel. */
  point = { u: 0.5, v: 0.5, lateral: 0.5 };

  /**
   * @param {import('./limbs.js').Limb} limb
   * @param {Pose} pose
   */
  constructor(limb, pose) {
    this.pose = pose;
    this.cosine = Math.cos(pose.rotationRad) / pose.scale;
    this.sine = Math.sin(pose.rotationRad) / pose.scale;
    this.leftEdges = createLookupTable((t) => interpolateSpline(limb.leftEdge, t));
    this.rightEdges = createLookupTable((t) => interpolateSpline(limb.rightEdge, t));
  }

  /**
   * @param {number} x
   * @param {number} y
   * @returns {SurfacePoint} Valid until the next call.
   */
  projectPoint(x, y) {
    const { point, pose } = this;
    const across = (x - pose.centerX) * this.cosine + (y - pose.centerY) * this.sine;
    const along = (y - pose.centerY) * this.cosine - (x - pose.centerX) * this.sine;
    const row = getTableIndex((along - LIMB_EXTENT.top) / LIMB_LENGTH);
    const radius = (this.rightEdges[row] - this.leftEdges[row]) / 2;
    const axis = this.leftEdges[row] + radius;
    point.lateral = (across - axis) / radius;
    const column = getTableIndex((point.lateral + 1) / 2);
    point.u = axis + radius * ARC_LENGTHS[column];
    point.v = along + DEPTHS[column] * (0.04 + 0.12 * along);
    return point;
  }
}
