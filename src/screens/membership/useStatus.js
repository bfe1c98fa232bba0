import { useTranslation } from 'react-i18next';
import { lessons } from '../../course';
import { localDay } from '../../stores/clock';
import { useFamily, useMembership } from '../../stores/family';
import { useToday } from '../../stores/learner';
import { dayName } from '../parent/dates';

/** The family's membership in words, and its `entitlement` while that holds. */
export function useStatus() {
  const { t } = useTranslation('membership');
  const [entitlement] = useFamily(({ entitlements }) => entitlements);
  const member = useMembership();
  const today = useToday();

  if (!entitlement) {
    const count = lessons.filter(({ premium }) => !premium).length;
    return { title: t('status.none'), detail: t('status.free', { count }) };
  }
  if (!member) return { title: t('status.expired'), detail: t('status.kept') };
  const { productId, expiresAt, renews } = entitlement;
  const detail =
    expiresAt === null
      ? t('status.forever')
      : t(renews ? 'status.renews' : 'status.until', { day: dayName(localDay(expiresAt), today) });
  return { entitlement, title: t(`product.${productId}`), detail };
}
