import { createRangeMask, dilateMask, subtractMasks } from '../imaging/mask.js';
import { createRaster, shrinkRaster, warpRaster } from '../imaging/raster.js';
import {
  composeTransforms,
  createSimilarity,
  decomposeTransform,
  getMeanSide,
  getRectCenter,
} from '../imaging/transform.js';
import { refinePose } from './poseRefinement.js';
import { getSearchSize, searchPoses } from './poseSearch.js';
import { createDetailLevels, createTemplate } from './template.js';

/** The side of a square ink box on the fine level, in pixels. */
const FINE_BOX_SIDE = 56;
/** The template takes in this much skin around the ink, as a fraction of the side of the box. */
const CONTEXT_RATIO = 0.06;
const CANDIDATE_COUNT = 4;

// A match outside these limits is more likely skin texture or another part of the tattoo.
const MIN_CORRELATION = 0.45;
const MAX_ANISOTROPY = 1.4;
const MAX_SCALE_CHANGE = 1.6;

const ORIGIN = { x: 0, y: 0 };

/** Maps a raster of `size`, on which `box` has the side `FINE_BOX_SIDE`, onto that box. */
function createWindowTransform(size, box) {
  return createSimilarity({
    source: { x: size.width / 2, y: size.height / 2 },
    target: getRectCenter(box),
    scale: getMeanSide(box) / FINE_BOX_SIDE,
    rotationDeg: 0,
  });
}

/** Selects the ink and its surroundings, away from the background, whose edge is not on the skin. */
function createCoverage({ inkMask, subjectMask }, grid) {
  const radius = Math.ceil(CONTEXT_RATIO * getMeanSide(grid.inkBox));
  const nearBackgroundMask = dilateMask(createRangeMask(subjectMask, 0, 1), grid, radius);
  const coverage = createRaster(grid);
  coverage.values.set(subtractMasks(dilateMask(inkMask, grid, radius), nearBackgroundMask));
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

function findBestMatch(templates, levels) {
  const [best] = searchPoses(templates.coarse, levels.coarse)
    .slice(0, CANDIDATE_COUNT)
    .map(({ transform }) => ({ ...transform, tx: 2 * transform.tx, ty: 2 * transform.ty }))
    .map((transform) => refinePose(templates.medium, levels.medium, transform))
    .sort((first, second) => second.correlation - first.correlation);
  return refinePose(templates.fine, levels.fine, best.transform);
}

function isPlausibleMatch({ transform, correlation }) {
  const { scale, anisotropy } = decomposeTransform(transform);
  return (
    correlation >= MIN_CORRELATION &&
    anisotropy <= MAX_ANISOTROPY &&
    Math.max(scale, 1 / scale) <= MAX_SCALE_CHANGE
  );
}

function doubleSize({ width, height }) {
  return { width: 2 * width, height: 2 * height };
}

/**
 * Locates the baseline's ink in a later photo, starting from that photo's ink box.
 * @param {import('../inkAnalysis.js').InkAnalysis} baseline
 * @param {import('../region.js').PreparedPhoto} photo
 * @returns {import('../imaging/transform.js').Transform | null} The transform from the baseline's
 *   grid to the photo's pixels, or null when there is no reliable match.
 */
export function registerPhoto(baseline, photo) {
  const { grid } = baseline;
  const finePerGridPixel = FINE_BOX_SIDE / getMeanSide(grid.inkBox);
  const coarseSize = {
    width: Math.ceil((grid.width * finePerGridPixel) / 2),
    height: Math.ceil((grid.height * finePerGridPixel) / 2),
  };
  const templates = createTemplates(baseline, doubleSize(coarseSize));
  if (Object.values(templates).includes(null)) return null;

  const windowSize = doubleSize(getSearchSize(coarseSize));
  const windowToPhoto = createWindowTransform(windowSize, photo.inkBox);
  const levels = createDetailLevels(warpRaster(photo.lightness, windowToPhoto, windowSize));
  const match = findBestMatch(templates, levels);
  if (!isPlausibleMatch(match)) return null;

  const gridToTemplate = createSimilarity({
    source: getRectCenter(grid.inkBox),
    target: ORIGIN,
    scale: finePerGridPixel,
    rotationDeg: 0,
  });
  return composeTransforms(windowToPhoto, composeTransforms(match.transform, gridToTemplate));
}
