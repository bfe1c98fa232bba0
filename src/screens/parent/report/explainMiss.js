import { i18n } from '../../../locales';

const t = i18n.getFixedT(null, 'parent', 'miss');

function kindOf({ skill, picked, reason }) {
  if (skill === 'write' && reason) return 'stroke';
  if (picked) return skill === 'use' ? 'misused' : 'confused';
  return skill;
}

/** Why a hard character is hard, and what a parent can do about it. */
export function explainMiss({ characterId: glyph, miss }) {
  const kind = kindOf(miss);
  const values = {
    glyph,
    picked: miss.picked,
    stroke: miss.strokeIndex + 1,
    fault: t([`fault.${miss.reason}`, 'fault.astray']),
  };
  return { kind, reason: t(`${kind}.reason`, values), tip: t(`${kind}.tip`, values) };
}
