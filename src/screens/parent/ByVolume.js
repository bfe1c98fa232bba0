import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Switcher } from '../../components/Switcher';
import { units } from '../../course';
import { currentLessonOf } from '../../stores/learner';
import { colors } from '../../theme';

const VOLUMES = [...new Set(units.map(({ volume }) => volume))];

/** Hands `children` the `items` of one textbook volume at a time, beginning with the volume that the child is in. */
export function ByVolume({ record, items, children }) {
  const { t } = useTranslation('parent');
  const [chosen, choose] = useState(() => currentLessonOf(record, 'curriculum').volume);
  const choices = VOLUMES.map((id) => ({ id, title: t(`volume.${id}`) }));
  return (
    <>
      <Switcher choices={choices} chosen={chosen} onChoose={choose} color={colors.mustard} />
      {children(items.filter(({ volume }) => volume === chosen))}
    </>
  );
}
