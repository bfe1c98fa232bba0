import { Label } from './Label';

/** A character set to fit a tile, so it ignores the system's text size. */
export function Glyph({ glyph, size = 56, style, ...rest }) {
  return (
    <Label
      center
      size={size}
      allowFontScaling={false}
      style={[{ lineHeight: Math.round(size * 1.18) }, style]}
      {...rest}
    >
      {glyph}
    </Label>
  );
}
