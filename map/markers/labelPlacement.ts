const LABEL_HEIGHT_PX = 26;
const MARKER_RADIUS_PX = 20;
/** From a marker's centre to its label, which leaves room for the direction arrow. */
const LABEL_GAP_PX = 29;

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface LabelledPoint extends ScreenPoint {
  labelWidth: number;
  /** Whether the route runs across the screen here, so that a label beside it would cover it. */
  isOnHorizontalLine: boolean;
}

function createBox(left: number, top: number, width: number, height: number): ScreenBox {
  return { left, top, right: left + width, bottom: top + height };
}

function getMarkerBox({ x, y }: ScreenPoint): ScreenBox {
  const size = 2 * MARKER_RADIUS_PX;
  return createBox(x - MARKER_RADIUS_PX, y - MARKER_RADIUS_PX, size, size);
}

function isOverlapping(first: ScreenBox, second: ScreenBox): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function isInside(inner: ScreenBox, outer: ScreenBox): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

/** In order of preference. The boxes above and below shift sideways to stay in `area`. */
function listCandidates(
  { x, y, labelWidth, isOnHorizontalLine }: LabelledPoint,
  area: ScreenBox,
): ScreenBox[] {
  const middleTop = y - LABEL_HEIGHT_PX / 2;
  const centredLeft = Math.min(Math.max(x - labelWidth / 2, area.left), area.right - labelWidth);
  const sideBoxes = [x + LABEL_GAP_PX, x - LABEL_GAP_PX - labelWidth].map((left) =>
    createBox(left, middleTop, labelWidth, LABEL_HEIGHT_PX),
  );
  const stackedBoxes = [y - LABEL_GAP_PX - LABEL_HEIGHT_PX, y + LABEL_GAP_PX].map((top) =>
    createBox(centredLeft, top, labelWidth, LABEL_HEIGHT_PX),
  );
  return isOnHorizontalLine ? [...stackedBoxes, ...sideBoxes] : [...sideBoxes, ...stackedBoxes];
}

/**
 * Returns the box of each point's label: inside `area`, and clear of every point, obstacle and
 * earlier label. It is undefined when there is no such box, or the point itself is out of view.
 */
export function placeLabels(
  points: LabelledPoint[],
  obstacles: ScreenPoint[],
  area: ScreenBox,
): (ScreenBox | undefined)[] {
  const occupiedBoxes = [...points, ...obstacles].map(getMarkerBox);
  return points.map((point) => {
    if (!isOverlapping(createBox(point.x, point.y, 0, 0), area)) return undefined;
    const labelBox = listCandidates(point, area).find(
      (candidate) =>
        isInside(candidate, area) && !occupiedBoxes.some((box) => isOverlapping(candidate, box)),
    );
    if (labelBox) occupiedBoxes.push(labelBox);
    return labelBox;
  });
}
