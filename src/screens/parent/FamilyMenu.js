import { useTranslation } from 'react-i18next';
import { MAX_CHILDREN } from '../../../functions/core/forms';
import { useRequest } from '../../components/useRequest';
import { useFamily, useUnsyncedCount } from '../../stores/family';
import { showMessage } from '../../stores/message';
import { signOut } from '../../sync/account';
import { colors } from '../../theme';
import { useStatus } from '../membership/useStatus';
import { Menu, MenuRow } from './Menu';

function SignOutRow({ email }) {
  const { t } = useTranslation('parent');
  const { busy, send } = useRequest();
  const count = useUnsyncedCount();

  async function ask() {
    const question = {
      tone: count > 0 ? 'danger' : 'info',
      title: t('signOut.title'),
      body: t(count > 0 ? 'signOut.unsynced' : 'signOut.synced', { count }),
      confirm: t('signOut.title'),
      cancel: t('common:cancel'),
    };
    if (await showMessage(question)) send(signOut);
  }

  return (
    <MenuRow
      testID="sign-out"
      icon="log-out"
      color={colors.blush}
      title={t('signOut.title')}
      detail={email}
      busy={busy}
      onPress={ask}
    />
  );
}

export function FamilyMenu({ open }) {
  const { t } = useTranslation('parent');
  const { parent, children } = useFamily();
  const membership = useStatus();
  return (
    <Menu>
      <MenuRow
        testID="open-membership"
        icon="star"
        title={t('membership:open')}
        detail={membership.title}
        onPress={() => open('Paywall')}
      />
      <MenuRow
        testID="open-wechat"
        icon="message-circle"
        color={colors.grass}
        title={t('wechat.title')}
        detail={t(parent?.messagingLinked ? 'wechat.linked' : 'wechat.notLinked')}
        onPress={() => open('ParentWechat')}
      />
      {children.length < MAX_CHILDREN && (
        <MenuRow
          icon="user-plus"
          color={colors.lavender}
          title={t('account:children.add')}
          onPress={() => open('ChildForm')}
        />
      )}
      <MenuRow
        testID="open-privacy"
        icon="shield"
        color={colors.sky}
        title={t('privacy.title')}
        detail={t('privacy.openDetail')}
        onPress={() => open('ParentPrivacy')}
      />
      <MenuRow
        testID="open-about"
        icon="info"
        color={colors.sand}
        title={t('about.title')}
        onPress={() => open('ParentAbout')}
      />
      <SignOutRow email={parent?.email} />
    </Menu>
  );
}
