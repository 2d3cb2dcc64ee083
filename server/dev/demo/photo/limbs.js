/**
 * Lengths are in image widths, from the centre of the tattoo; `v` runs down the limb.
 * @typedef {object} Limb
 * @property {number} tiltDeg Clockwise rotation in the frame.
 * @property {number[]} leftEdge Silhouette at even steps of `v` over `LIMB_EXTENT`.
 * @property {number[]} rightEdge
 * @property {Muscle[]} muscles
 * @property {{hemV: number, color: number[]}} sleeve Position of the hem, and the fabric's sRGB.
 */

/**
 * A Gaussian bump on the limb, or a hollow when `height` is negative.
 * @typedef {{u: number, v: number, radiusU: number, radiusV: number, height: number}} Muscle
 */

export const LIMB_EXTENT = { top: -0.8, bottom: 1 };

/** @type {Record<string, Limb>} */
export const LIMBS = {
  forearm: {
    tiltDeg: -9,
    leftEdge: [-0.35, -0.375, -0.4, -0.375, -0.315, -0.25, -0.215],
    rightEdge: [0.36, 0.39, 0.385, 0.345, 0.285, 0.235, 0.22],
    muscles: [
      { u: 0.02, v: -0.56, radiusU: 0.16, radiusV: 0.13, height: -0.03 },
      { u: -0.2, v: -0.25, radiusU: 0.17, radiusV: 0.3, height: 0.025 },
      { u: 0, v: 0.85, radiusU: 0.028, radiusV: 0.26, height: 0.007 },
      { u: -0.085, v: 0.88, radiusU: 0.03, radiusV: 0.24, height: 0.006 },
    ],
    sleeve: { hemV: -0.53, color: [50, 56, 54] },
  },
  upperArm: {
    tiltDeg: 6,
    leftEdge: [-0.38, -0.42, -0.405, -0.39, -0.375, -0.32, -0.3],
    rightEdge: [0.37, 0.41, 0.415, 0.41, 0.365, 0.305, 0.33],
    muscles: [
      { u: 0, v: -0.42, radiusU: 0.3, radiusV: 0.3, height: 0.04 },
      { u: 0.12, v: 0.3, radiusU: 0.13, radiusV: 0.34, height: -0.016 },
      { u: -0.1, v: 0.8, radiusU: 0.16, radiusV: 0.14, height: -0.025 },
    ],
    sleeve: { hemV: -0.52, color: [46, 45, 49] },
  },
  calf: {
    tiltDeg: 4,
    leftEdge: [-0.32, -0.36, -0.415, -0.4, -0.325, -0.25, -0.21],
    rightEdge: [0.33, 0.345, 0.385, 0.4, 0.35, 0.255, 0.205],
    muscles: [
      { u: -0.15, v: -0.1, radiusU: 0.2, radiusV: 0.36, height: 0.025 },
      { u: 0.17, v: 0.05, radiusU: 0.18, radiusV: 0.36, height: 0.025 },
      { u: 0, v: 0.95, radiusU: 0.07, radiusV: 0.3, height: 0.02 },
    ],
    sleeve: { hemV: -0.54, color: [42, 49, 64] },
  },
};
