import { toast } from '@backpackapp-io/react-native-toast';
import { colors, fonts, outline, radii } from '../theme';

const styles = {
  pressable: { ...outline, borderRadius: radii.medium, backgroundColor: colors.cream },
  text: { fontFamily: fonts.text, fontSize: 17, color: colors.ink },
};

export const showToast = (text, options) => toast(text, { styles, disableShadow: true, ...options });
