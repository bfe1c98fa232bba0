import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';

const SHOWN_AT_FIRST = 5;

export function FirstFew({ children: rows }) {
  const { t } = useTranslation('parent');
  const [all, setAll] = useState(false);
  if (all || rows.length <= SHOWN_AT_FIRST) return rows;
  return (
    <>
      {rows.slice(0, SHOWN_AT_FIRST)}
      <Button
        link
        icon="chevron-down"
        title={t('report.more', { count: rows.length - SHOWN_AT_FIRST })}
        onPress={() => setAll(true)}
      />
    </>
  );
}
