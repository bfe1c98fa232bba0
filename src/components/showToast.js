import { toast } from '@backpackapp-io/react-native-toast';
import { colors, fonts, outline, radii } from '../theme';

const styles = {
  // A touch that slid off a toast would pause it for good.
  pressable: { ...outline, borderRadius: radii.medium, backgroundColor: colors.cream, pointerEvents: 'none' },
  text: { fontFamily: fonts.text, fontSize: 17, color: colors.ink },
};

export const showToast = (text, options) => toast(text, { styles, disableShadow: true, ...options });
