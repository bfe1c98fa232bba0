import { colors } from '../theme';
import { Label } from './Label';

export function Problem({ text }) {
  if (!text) return null;
  return (
    <Label role="alert" size={15} color={colors.danger}>
      {text}
    </Label>
  );
}
