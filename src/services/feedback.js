import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { openClip } from './voice/clips';

const nudge = () => impactAsync(ImpactFeedbackStyle.Light);
const celebrate = () => notificationAsync(NotificationFeedbackType.Success);

// A miss has no haptic: it must be duller than a right answer.
const HAPTICS = { tap: nudge, pop: nudge, snap: nudge, stroke: nudge, right: celebrate, win: celebrate };

/** Effects that differ only in a final digit share a haptic. */
export function feedback(name) {
  HAPTICS[name.replace(/\d$/, '')]?.().catch(() => {});
  openClip(`effects/${name}.mp3`).then((clip) => clip.play());
}
