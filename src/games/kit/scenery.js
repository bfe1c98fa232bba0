import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { Picture } from '../../components/Picture';
import { colors, fonts } from '../../theme';
import { BoardContext, useBoard } from './boardContext.js';

const INK = { stroke: colors.ink, strokeWidth: 3, strokeLinejoin: 'round', strokeLinecap: 'round' };

/** Centres its children on `x, y` of the board, or of a Box. It takes no touches. */
export function At({ x, y, w, h = w, z, children }) {
  const { unit } = useBoard();
  const box = { left: (x - w / 2) * unit, top: (y - h / 2) * unit, width: w * unit, height: h * unit, zIndex: z };
  return <View style={[styles.at, box]}>{children}</View>;
}

/** A group of a fixed size that moves as one. */
export function Box({ w, h = w, style, children }) {
  const { unit } = useBoard();
  return <View style={[styles.centred, { width: w * unit, height: h * unit }, style]}>{children}</View>;
}

/** Lays its children out larger or smaller. A phone keeps them sharp, which it does not under a scale transform. */
export function Zoom({ by, children }) {
  const board = useBoard();
  const zoomed = useMemo(() => ({ ...board, unit: board.unit * by }), [board, by]);
  return <BoardContext value={zoomed}>{children}</BoardContext>;
}

/** SVG shapes in a `w` by `h` box, outlined in ink unless they say `stroke="none"`. */
export function Drawing({ w, h = w, viewBox = `0 0 ${w} ${h}`, children }) {
  const { unit } = useBoard();
  return (
    <Svg width={w * unit} height={h * unit} viewBox={viewBox} style={styles.unshrunk}>
      <G {...INK}>{children}</G>
    </Svg>
  );
}

/** SVG shapes in board units. */
export function OverBoard({ z, children }) {
  const { width, height } = useBoard();
  return (
    <At x={width / 2} y={height / 2} w={width} h={height} z={z}>
      <Drawing w={width} h={height}>
        {children}
      </Drawing>
    </At>
  );
}

/** The whole screen in `color`, under SVG shapes in board units. */
export function Backdrop({ color, children }) {
  const { left, top, right, bottom } = useBoard().edges;
  const [w, h] = [right - left, bottom - top];
  return (
    <At x={left + w / 2} y={top + h / 2} w={w} h={h}>
      <Drawing w={w} h={h} viewBox={`${left} ${top} ${w} ${h}`}>
        <Rect x={left} y={top} width={w} height={h} fill={color} stroke="none" />
        {children}
      </Drawing>
    </At>
  );
}

export function Sprite({ name, size }) {
  return <Picture name={name} size={size * useBoard().unit} />;
}

/** Characters as part of a scene, so the system's text size does not change them. */
export function Letters({ text, size, color = colors.ink, font = fonts.text }) {
  const fontSize = size * useBoard().unit;
  return (
    <Text allowFontScaling={false} style={{ color, fontFamily: font, fontSize, lineHeight: fontSize * 1.2 }}>
      {text}
    </Text>
  );
}

/** An outlined card holding `text`, as large as fits, or its children. */
export function Tile({ text, w, h = w, color = colors.white, radius = 16, children }) {
  const { unit } = useBoard();
  const boxShadow = `${2.5 * unit}px ${3 * unit}px 0 ${colors.ink}`;
  const look = { backgroundColor: color, borderRadius: radius * unit, borderWidth: 3 * unit, boxShadow };
  return (
    <Box w={w} h={h} style={[styles.tile, look]}>
      {text ? <Letters text={text} size={Math.min(h * 0.7, (w - 10) / text.length)} /> : children}
    </Box>
  );
}

const styles = StyleSheet.create({
  at: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  tile: { borderColor: colors.ink },
  unshrunk: { flexShrink: 0 },
});
