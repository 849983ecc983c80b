import { svgPathBbox } from 'svg-path-bbox';
import parseSvgPath from 'svgpath';

export const MAX_PATH_LENGTH = 20_000;

const MAX_COORDINATE = 100_000;

/** Returns `path` in the absolute lines and curves that every renderer reads alike. */
const normalizePath = path =>
  parseSvgPath(path).abs().unarc().unshort().round(2).toString();

/** Returns a valid `path` in normal form, with the `x`, `y`, `width` and `height` of its bounding box. */
const measurePath = path => {
  const normalized = normalizePath(path);
  const [x, y, maxX, maxY] = svgPathBbox(normalized);
  return { normalized, x, y, width: maxX - x, height: maxY - y };
};

/** Whether `path` is SVG path data that draws more than a point. */
export const isDrawablePath = path => {
  const { err, segments } = parseSvgPath(path);
  const isInRange = ([, ...values]) =>
    values.every(value => Math.abs(value) <= MAX_COORDINATE);
  if (err || !segments.every(isInRange)) return false;
  if (segments.every(([command]) => /[mz]/i.test(command))) return false;
  // An arc with a tiny radius can convert to NaN.
  if (parseSvgPath(normalizePath(path)).err) return false;

  const { width, height } = measurePath(path);
  return width + height > 0;
};

/** Returns a valid `path` scaled to fit `box`, `{ x, y, width, height }`, and centred in it. */
export const fitPath = (path, box) => {
  const bounds = measurePath(path);
  const scale = Math.min(box.width / bounds.width, box.height / bounds.height);
  return parseSvgPath(bounds.normalized)
    .translate(-bounds.x - bounds.width / 2, -bounds.y - bounds.height / 2)
    .scale(scale)
    .translate(box.x + box.width / 2, box.y + box.height / 2)
    .round(2)
    .toString();
};
