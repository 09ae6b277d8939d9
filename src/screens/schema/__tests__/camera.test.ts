import fc from 'fast-check';

import {
  centerCamera,
  clampCamera,
  convertToDiagramPoint,
  getFitCamera,
  getRecoveryCamera,
  getVisibleRect,
  MAX_SCALE,
  zoomCamera,
  type Camera,
  type CameraFrame,
} from '../camera';
import { getReadingCamera } from '../cameraTargets';
import type { Diagram } from '../diagram';
import { getDistanceToRect, intersects, type Rect } from '../geometry';
import { getTileRect, getTileWindow, listTiles } from '../tiles';
import { arbitraryGraph, createDiagram } from './graphFixtures';

const viewport = { width: 390, height: 700 };
const frame: CameraFrame = {
  viewport,
  diagramSize: { width: 4000, height: 6000 },
  cardRects: [
    { x: 0, y: 0, width: 200, height: 200 },
    { x: 3800, y: 5800, width: 200, height: 200 },
  ],
};
const middleCamera = centerCamera({ x: 1000, y: 2000 }, 1, viewport);
const arbitraryOffset = fc.integer({ min: -20_000, max: 20_000 });
const arbitraryCamera = fc.record({
  x: arbitraryOffset,
  y: arbitraryOffset,
  scale: fc.double({ min: 0.05, max: MAX_SCALE, noNaN: true }),
});

function containsRect(outer: Rect, { x, y, width, height }: Rect) {
  return [
    { x, y },
    { x: x + width, y: y + height },
  ].every((corner) => getDistanceToRect(corner, outer) < 0.01);
}

function checkDiagrams(check: (diagram: Diagram, diagramFrame: CameraFrame) => void) {
  const property = fc.asyncProperty(arbitraryGraph, async (graph) => {
    const diagram = await createDiagram(graph);
    check(diagram, { viewport, diagramSize: diagram.size, cardRects: diagram.cards });
  });
  return fc.assert(property, { seed: 7, numRuns: 40 });
}

describe('the camera', () => {
  it('keeps the point under the fingers in position while it zooms', () => {
    const focalPoint = { x: 60, y: 500 };

    const camera = zoomCamera(middleCamera, 2, focalPoint, frame);

    expect(convertToDiagramPoint(camera, focalPoint)).toEqual(convertToDiagramPoint(middleCamera, focalPoint));
  });

  it('zooms in no further than the maximum', () => {
    expect(zoomCamera(middleCamera, 100, { x: 0, y: 0 }, frame).scale).toBe(MAX_SCALE);
  });

  it('zooms out no further than a large diagram needs to fit', () => {
    expect(zoomCamera(middleCamera, 0.001, { x: 0, y: 0 }, frame).scale).toBe(getFitCamera(frame).scale);
  });

  it('shows the whole diagram when fitted', () => {
    expect(containsRect(getVisibleRect(getFitCamera(frame), viewport), { x: 0, y: 0, ...frame.diagramSize })).toBe(
      true,
    );
  });

  it('comes to rest on a card, wherever it was moved', () => {
    const property = fc.property(arbitraryCamera, (camera) => {
      const clamped = clampCamera(camera, frame);
      const visibleRect = getVisibleRect(getRecoveryCamera(clamped, frame) ?? clamped, viewport);
      expect(frame.cardRects.some((rect) => intersects(rect, visibleRect))).toBe(true);
    });
    fc.assert(property, { seed: 7 });
  });

  it('stays where it is while a card is visible', () => {
    expect(getRecoveryCamera({ x: -100, y: -100, scale: 1 }, frame)).toBeNull();
  });

  it('opens any diagram at a readable scale', () =>
    checkDiagrams((diagram, diagramFrame) =>
      expect(getReadingCamera(diagram, diagramFrame, null).scale).toBeGreaterThanOrEqual(0.75),
    ));

  it('shows the header of a table that it reveals', () =>
    checkDiagrams((diagram, diagramFrame) => {
      const croppedCards = diagram.cards.filter((card) => {
        const camera = getReadingCamera(diagram, diagramFrame, { tableId: card.table.id });
        return !containsRect(getVisibleRect(camera, viewport), { ...card, height: 30 });
      });
      expect(croppedCards).toEqual([]);
    }));
});

describe('the tile window', () => {
  const listTileRects = (camera: Camera) =>
    listTiles(getTileWindow(camera, viewport, camera.scale)).map(({ columnIndex, rowIndex }) =>
      getTileRect(columnIndex, rowIndex, camera.scale),
    );

  it('covers every point of the viewport', () => {
    const property = fc.property(arbitraryCamera, fc.nat(viewport.width), fc.nat(viewport.height), (camera, x, y) => {
      const point = convertToDiagramPoint(camera, { x, y });
      expect(listTileRects(camera).some((rect) => getDistanceToRect(point, rect) === 0)).toBe(true);
    });
    fc.assert(property, { seed: 7 });
  });

  it('holds at most 20 tiles on a phone, at any scale', () => {
    fc.assert(
      fc.property(arbitraryCamera, (camera) => expect(listTileRects(camera).length).toBeLessThanOrEqual(20)),
      { seed: 7 },
    );
  });
});
