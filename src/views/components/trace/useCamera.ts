import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import type { Spot } from '../chart/path';
import { type Box, type Camera, closestScale, type Ground, groundAt, moved } from './camera';

const BUTTON_FACTOR = 2.5;
/** Less than a scrolling page waits for, so that a zoomed trace gets the drag. */
const PAN_AFTER = 4;

interface Options {
  home: Camera;
  box: Box;
  /** With how far a metre on the ground is on screen. */
  onTap(ground: Ground, scale: number): void;
  onZoom?: () => void;
}

/**
 * The camera under the fingers, and the one that the lines were last drawn for. Drawing a day anew
 * takes many frames, so it waits until the fingers lift.
 */
export function useCamera({ home, box, onTap, onZoom }: Options) {
  const [{ live, drawn }, setCameras] = useState<{ live?: Camera; drawn?: Camera }>({});
  const camera = live ?? home;
  const zoomed = camera.scale > home.scale;

  const move = (how: Parameters<typeof moved>[1]) =>
    setCameras(last => ({ ...last, live: moved(last.live ?? home, how, home, box) }));
  const settle = () => setCameras(last => ({ ...last, drawn: last.live }));
  const zoom = (factor: number, from: Spot = [box.width / 2, box.height / 2]) => {
    onZoom?.();
    move({ from, to: [box.width / 2, box.height / 2], factor });
    settle();
  };

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => onZoom?.())
    .onChange(({ focalX, focalY, scaleChange }) =>
      move({ from: [focalX, focalY], factor: scaleChange }),
    )
    .onEnd(settle);
  // Until it is zoomed, a drag over the trace scrolls the page.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(zoomed)
    .minDistance(PAN_AFTER)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => move({ from: [0, 0], to: [changeX, changeY] }))
    .onEnd(settle);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onTap(groundAt([x, y], camera, box), camera.scale));

  return {
    camera,
    drawn: drawn ?? home,
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), tap),
    zoomed,
    closest: camera.scale >= closestScale(home, box),
    zoomIn: (about?: Spot) => zoom(BUTTON_FACTOR, about),
    zoomOut: () => zoom(1 / BUTTON_FACTOR),
    showAll: () => setCameras({}),
  };
}
