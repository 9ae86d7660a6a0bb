import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { type PathProps } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { useWidth } from '~/hooks/useWidth';
import { SIZES, SPACE } from '~/util/theme';

import { IconButton } from '../button/iconButton';
import type { Spot } from '../chart/path';
import { Stroke } from '../chart/stroke';
import { Column, Line } from '../stack';
import { type Box, type Camera, fit, type Ground, spotOf } from './camera';
import { North, ScaleBar } from './marks';
import { spotsOf, type Strand } from './strands';
import { useCamera } from './useCamera';

/** A zoomed trace is drawn this much larger than its box, so that a drag uncovers no blank. */
const OVERSCAN = 2;

export interface Layer {
  strands: Strand[];
  look: PathProps;
}

interface Props {
  label: string;
  /** What it shows until it is zoomed. */
  frame: Ground[];
  layers: Layer[];
  /** Lies under the layers, and changes more often. */
  halo: Layer | null;
  /** What the zoom button closes in on. */
  focus: Ground | null;
  onTap(ground: Ground, scale: number): void;
  onZoom?: () => void;
  /** Marks on top of the lines. */
  children(project: (ground: Ground) => Spot): ReactNode;
}

const Lines = memo(function Lines({
  layers,
  camera,
  ...box
}: Box & { layers: Layer[]; camera: Camera }) {
  return layers.map(({ strands, look }, i) => (
    <Stroke key={i} {...look} spots={spotsOf(strands, camera, box)} />
  ));
});

/** Lines on the ground from above, which zoom and pan. */
export function Trace({ label, frame, layers, halo, focus, onTap, onZoom, children }: Props) {
  const { t } = useTranslation();
  const colors = useTheme();
  const [width, onLayout] = useWidth();
  const box = useMemo(() => ({ width, height: SIZES.trace }), [width]);
  const home = useMemo(() => fit(frame, box, SPACE.xl), [frame, box]);
  const { camera, drawn, gesture, zoomed, ...zoom } = useCamera({ home, box, onTap, onZoom });

  const overscan = drawn.scale > home.scale ? OVERSCAN : 1;
  const sheet = { width: width * overscan, height: box.height * overscan };
  const [x, y] = spotOf(drawn, camera, box);
  const placed = {
    position: 'absolute',
    left: x - sheet.width / 2,
    top: y - sheet.height / 2,
    transform: [{ scale: camera.scale / drawn.scale }],
  } as const;

  return (
    <Line style={[styles.map, { backgroundColor: colors.page }]}>
      <GestureDetector gesture={gesture} touchAction={zoomed ? 'none' : 'pan-y'}>
        <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.window}>
          {width > 0 && (
            <>
              <View style={placed}>
                <Svg {...sheet}>
                  {halo && <Lines layers={[halo]} camera={drawn} {...sheet} />}
                  <Lines layers={layers} camera={drawn} {...sheet} />
                  {children(ground => spotOf(ground, drawn, sheet))}
                </Svg>
              </View>
              <ScaleBar scale={camera.scale} />
            </>
          )}
        </View>
      </GestureDetector>
      <Column style={{ justifyContent: 'space-between' }}>
        <North />
        <Column>
          {zoomed && <IconButton icon="scan" label={t('map.all')} onPress={zoom.showAll} />}
          <IconButton
            icon="add"
            label={t('map.zoomIn')}
            disabled={zoom.closest}
            onPress={() => zoom.zoomIn(focus ? spotOf(focus, camera, box) : undefined)}
          />
          <IconButton
            icon="remove"
            label={t('map.zoomOut')}
            disabled={!zoomed}
            onPress={zoom.zoomOut}
          />
        </Column>
      </Column>
    </Line>
  );
}

const styles = StyleSheet.create({
  map: { height: SIZES.trace, alignItems: 'stretch', gap: 0, borderRadius: SIZES.corner },
  window: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
});
