const channels = (color) => color.match(/\w\w/g).map((hex) => parseInt(hex, 16));

export function mix(color, other, share) {
  const mixed = channels(color).map((value, index) => Math.round(value + (channels(other)[index] - value) * share));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export const repaint = (markup, change) => markup.replace(/#[0-9a-f]{6}/gi, (color) => change(color.toUpperCase()));
