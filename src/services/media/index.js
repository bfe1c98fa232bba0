import content from '../../../generated/version.json';
import { createMediaStore } from './createMediaStore';
import { openMediaFiles } from './mediaFiles';

export const mediaStore = createMediaStore(openMediaFiles(content.version));
