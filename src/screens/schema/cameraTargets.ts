import { centerCamera, clampCamera, getFitCamera, READABLE_SCALE, type Camera, type CameraFrame } from './camera';
import { COLUMN_GAP } from './columnGrid';
import { findCard, getPort, type Diagram, type DiagramCard } from './diagram';
import { clamp, getCenter, getDistanceToRect, type Point } from './geometry';
import type { Selection } from './schemaGraph';

const EDGE_MARGIN = 12;
/** The smallest scale at which a diagram opens. Below it, column rows are hard to read. */
const MIN_OPENING_SCALE = 0.75;
/** The height that the selection panel usually adds to the controls. */
export const PANEL_CLEARANCE = 100;

/** Centers `card` together with the adjacent column that holds more of its neighbors, when both fit. */
function getAnchorX(diagram: Diagram, card: DiagramCard, visibleWidth: number): number {
  const centerX = getCenter(card).x;
  if (visibleWidth < 2 * card.width + COLUMN_GAP || visibleWidth >= 3 * card.width + 2 * COLUMN_GAP) return centerX;
  const neighbors = diagram.cards.filter(({ table }) => card.neighborIds.has(table.id));
  const balance = neighbors.reduce((sum, { columnIndex }) => sum + Math.sign(columnIndex - card.columnIndex), 0);
  const direction = Math.sign(balance) || (card.columnIndex === 0 ? 1 : -1);
  return centerX + (direction * (card.width + COLUMN_GAP)) / 2;
}

/** Moves `offset` so that no empty space shows beside a diagram that could fill the viewport. */
function alignToEdges(offset: number, diagramLength: number, viewportLength: number): number {
  const minOffset = viewportLength - EDGE_MARGIN - diagramLength;
  return minOffset > EDGE_MARGIN ? (viewportLength - diagramLength) / 2 : clamp(offset, minOffset, EDGE_MARGIN);
}

function getCardCamera(diagram: Diagram, card: DiagramCard, frame: CameraFrame, selection: Selection | null): Camera {
  const { width } = frame.viewport;
  const height = frame.viewport.height - (selection ? PANEL_CLEARANCE : 0);
  const twoColumnScale = (width - 2 * EDGE_MARGIN) / (2 * card.width + COLUMN_GAP);
  const scale = twoColumnScale >= MIN_OPENING_SCALE ? Math.min(twoColumnScale, 1) : READABLE_SCALE;
  // A card taller than the viewport shows its top.
  const cardAnchorY = card.y + Math.min(card.height, height / scale - 2 * EDGE_MARGIN) / 2;
  const anchorY = selection?.columnName === undefined ? cardAnchorY : getPort(card, selection.columnName).y;
  const { x, y } = centerCamera({ x: getAnchorX(diagram, card, width / scale), y: anchorY }, scale, { width, height });
  const camera = {
    x: alignToEdges(x, diagram.size.width * scale, width),
    y: alignToEdges(y, diagram.size.height * scale, height),
    scale,
  };
  return clampCamera(camera, frame);
}

/** Shows `selection` at a readable size. Without one, shows the whole of a small diagram, or its most linked table. */
export function getReadingCamera(diagram: Diagram, frame: CameraFrame, selection: Selection | null): Camera {
  const selectedCard = findCard(diagram, selection?.tableId);
  if (selectedCard) return getCardCamera(diagram, selectedCard, frame, selection);
  const fitCamera = getFitCamera(frame);
  const [hub] = [...diagram.cards].sort((a, b) => b.neighborIds.size - a.neighborIds.size);
  return hub && fitCamera.scale < MIN_OPENING_SCALE ? getCardCamera(diagram, hub, frame, null) : fitCamera;
}

/** The zoom buttons zoom around the selected card while it is in view, and otherwise around the middle. */
export function getZoomFocalPoint(
  camera: Camera,
  { viewport }: CameraFrame,
  selectedCard: DiagramCard | undefined,
): Point {
  const viewportRect = { x: 0, y: 0, ...viewport };
  if (!selectedCard) return getCenter(viewportRect);
  const { x, y } = getCenter(selectedCard);
  const cardPoint = { x: x * camera.scale + camera.x, y: y * camera.scale + camera.y };
  return getDistanceToRect(cardPoint, viewportRect) === 0 ? cardPoint : getCenter(viewportRect);
}
