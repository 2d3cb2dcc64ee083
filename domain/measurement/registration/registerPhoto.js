import { intersectMasks } from '../imaging/mask.js';
import { dilateMask, erodeMask } from '../imaging/morphology.js';
import { createRaster, shrinkRaster, warpRaster } from '../imaging/raster.js';
import {
  composeTransforms,
  createRectTransform,
  createSimilarity,
  decomposeTransform,
  getMeanSide,
  getRectCenter,
  transformPoint,
} from '../imaging/transform.js';
import { refinePose } from './poseRefinement.js';
import { getSearchSize, searchPoses } from './poseSearch.js';
import { createDetailLevels, createTemplate, sortMatches } from './template.js';

/** The side of a square ink box on the fine level, in pixels. */
const FINE_BOX_SIDE = 56;
/** The template takes in this much skin around the ink, as a fraction of the side of the box. */
const CONTEXT_RATIO = 0.06;
const COARSE_CANDIDATE_COUNT = 8;
const MEDIUM_CANDIDATE_COUNT = 2;

// Each search covers 30° either side of its starting rotations. A turned photo is the less likely
// case and has more poses to match by chance, so it needs a stronger correlation.
export const UPRIGHT_SEARCH = { rotationsDeg: [0], minCorrelation: 0.45 };
export const TURNED_SEARCH = { rotationsDeg: [60, 120, 180, 240, 300], minCorrelation: 0.6 };

// A match outside these limits is more likely skin texture or another part of the tattoo.
const MAX_ANISOTROPY = 1.4;
const MAX_SCALE_CHANGE = 1.6;

/** How closely a match locates the corners of the grid, as a fraction of the side of the box. */
const MATCH_PRECISION = 0.006;

const ORIGIN = { x: 0, y: 0 };

/** Maps a raster of `size`, on which `box` has the side `FINE_BOX_SIDE`, onto that box. */
function createWindowTransform(size, box, rotationDeg = 0) {
  return createSimilarity({
    source: { x: size.width / 2, y: size.height / 2 },
    target: getRectCenter(box),
    scale: getMeanSide(box) / FINE_BOX_SIDE,
    rotationDeg,
  });
}

/** Selects the ink and its surroundings, away from the background, whose edge is not on the skin. */
function createCoverage({ inkMask, subjectMask }, grid) {
  const radius = Math.ceil(CONTEXT_RATIO * getMeanSide(grid.inkBox));
  const coverage = createRaster(grid);
  coverage.values.set(
    intersectMasks(dilateMask(inkMask, grid, radius), erodeMask(subjectMask, grid, radius)),
  );
  return coverage;
}

function createTemplates({ grid, region, segmentation }, fineSize) {
  const fineToGrid = createWindowTransform(fineSize, grid.inkBox);
  const levels = createDetailLevels(warpRaster(region.lightness, fineToGrid, fineSize));
  const coverage = warpRaster(createCoverage(segmentation, grid), fineToGrid, fineSize);
  return {
    coarse: createTemplate(levels.coarse, shrinkRaster(coverage, 2), 2),
    medium: createTemplate(levels.medium, coverage, 2),
    fine: createTemplate(levels.fine, coverage, 1),
  };
}

function refineMatches(matches, template, detail) {
  return sortMatches(matches.map(({ transform }) => refinePose(template, detail, transform)));
}

function findBestMatch(templates, levels) {
  const poses = searchPoses(templates.coarse, levels.coarse).slice(0, COARSE_CANDIDATE_COUNT);
  const coarseMatches = refineMatches(poses, templates.coarse, levels.coarse)
    .slice(0, MEDIUM_CANDIDATE_COUNT)
    .map(({ transform }) => ({
      transform: { ...transform, tx: 2 * transform.tx, ty: 2 * transform.ty },
    }));
  const [best] = refineMatches(coarseMatches, templates.medium, levels.medium);
  return refinePose(templates.fine, levels.fine, best.transform);
}

function isPlausibleMatch({ transform, correlation }, minCorrelation) {
  const { scale, anisotropy } = decomposeTransform(transform);
  return (
    correlation >= minCorrelation &&
    anisotropy <= MAX_ANISOTROPY &&
    Math.max(scale, 1 / scale) <= MAX_SCALE_CHANGE
  );
}

/** Keeps the user's box when the match confirms it, so that an identical photo gives no fade. */
function snapToInkBox(gridToPhoto, grid, photo) {
  const boxTransform = createRectTransform(grid.inkBox, photo.inkBox);
  const maxDistance = MATCH_PRECISION * getMeanSide(photo.inkBox);
  const corners = [0, grid.width].flatMap((x) => [0, grid.height].map((y) => ({ x, y })));
  const isConfirmed = corners.every((corner) => {
    const matched = transformPoint(gridToPhoto, corner);
    const boxed = transformPoint(boxTransform, corner);
    return Math.hypot(matched.x - boxed.x, matched.y - boxed.y) <= maxDistance;
  });
  return isConfirmed ? boxTransform : gridToPhoto;
}

function doubleSize({ width, height }) {
  return { width: 2 * width, height: 2 * height };
}

/**
 * Locates the baseline's ink in a later photo, starting from that photo's ink box.
 * @param {import('../inkAnalysis.js').InkAnalysis} baseline
 * @param {import('../region.js').PreparedPhoto} photo
 * @param {{rotationsDeg: number[], minCorrelation: number}} search
 * @returns {import('../imaging/transform.js').Transform | null} The transform from the baseline's
 *   grid to the photo's pixels, or null when there is no reliable match.
 */
export function registerPhoto(baseline, photo, { rotationsDeg, minCorrelation }) {
  const { grid } = baseline;
  const finePerGridPixel = FINE_BOX_SIDE / getMeanSide(grid.inkBox);
  const coarseSize = {
    width: Math.ceil((grid.width * finePerGridPixel) / 2),
    height: Math.ceil((grid.height * finePerGridPixel) / 2),
  };
  const templates = createTemplates(baseline, doubleSize(coarseSize));
  if (Object.values(templates).includes(null)) return null;

  const windowSize = doubleSize(getSearchSize(coarseSize));
  const matches = rotationsDeg.map((rotationDeg) => {
    const windowToPhoto = createWindowTransform(windowSize, photo.inkBox, rotationDeg);
    const levels = createDetailLevels(warpRaster(photo.lightness, windowToPhoto, windowSize));
    return { ...findBestMatch(templates, levels), windowToPhoto };
  });
  const [match] = sortMatches(matches);
  if (!isPlausibleMatch(match, minCorrelation)) return null;

  const gridToTemplate = createSimilarity({
    source: getRectCenter(grid.inkBox),
    target: ORIGIN,
    scale: finePerGridPixel,
    rotationDeg: 0,
  });
  const gridToWindow = composeTransforms(match.transform, gridToTemplate);
  return snapToInkBox(composeTransforms(match.windowToPhoto, gridToWindow), grid, photo);
}
