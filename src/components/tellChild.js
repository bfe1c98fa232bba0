import { voice } from '../services/voice';
import { showToast } from './showToast';

/** Says a line aloud, and shows it for whoever is reading along. */
export function tellChild(line) {
  showToast(line, { id: 'child' });
  voice.say(line);
}
