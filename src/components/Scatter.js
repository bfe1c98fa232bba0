import { Picture } from './Picture';

/** Scenery: each picture is `{ name, size }` and its place in the parent. */
export function Scatter({ pictures }) {
  return pictures.map(({ name, size, ...place }, index) => (
    <Picture key={index} name={name} size={size} style={{ position: 'absolute', ...place }} />
  ));
}
