import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../../functions/core/days';
import { MAX_GUARDIANS } from '../../../functions/core/forms';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { ParentPage } from '../../components/ParentPage';
import { Pinyin } from '../../components/Pinyin';
import { Problem } from '../../components/Problem';
import { useRequest } from '../../components/useRequest';
import { useClock } from '../../stores/clock';
import { useToday } from '../../stores/learner';
import { showMessage } from '../../stores/message';
import { request } from '../../sync/request';
import { colors, radii, spacing } from '../../theme';
import { timeName } from './dates';
import { Menu, MenuRow } from './Menu';
import { Note, Section } from './Section';

const WATCH_EVERY_MS = 3000;

/** The family's links. While a code is showing they are fetched often, so that a new guardian appears by itself. */
function useLinks() {
  const { busy, problem, send } = useRequest();
  const [{ guardians, linkCode }, setLinks] = useState({ guardians: null, linkCode: null });
  const minutesLeft = useClock(({ time }) => (linkCode ? Math.ceil((linkCode.expiresAt - time) / MINUTE_MS) : 0));
  const code = minutesLeft > 0 ? linkCode.code : null;
  const call = (name, body) => send(() => request(name, body).then(setLinks));

  const load = useEffectEvent(() => call('guardians'));
  useEffect(() => void load(), []);
  useEffect(() => {
    if (!code) return;
    let waiting = null;
    const timer = setInterval(() => {
      waiting ??= request('guardians')
        .then(setLinks, () => {})
        .then(() => (waiting = null));
    }, WATCH_EVERY_MS);
    return () => clearInterval(timer);
  }, [code]);

  return { guardians, code, minutesLeft, busy, problem, call };
}

export function WechatScreen({ navigation }) {
  const { t } = useTranslation('parent');
  const today = useToday();
  const { guardians, code, minutesLeft, busy, problem, call } = useLinks();

  async function unlink({ id, tag }) {
    const question = {
      tone: 'danger',
      title: t('wechat.guardian', { tag }),
      body: t('wechat.unlinkBody'),
      confirm: t('wechat.unlink'),
      cancel: t('common:cancel'),
    };
    if (await showMessage(question)) call('unlinkGuardian', { guardianId: id });
  }

  return (
    <ParentPage testID="wechat" title={t('wechat.title')} onBack={navigation.goBack}>
      {guardians?.length > 0 && (
        <Menu>
          {guardians.map((guardian) => (
            <MenuRow
              key={guardian.id}
              testID="guardian"
              icon="user-check"
              color={colors.grass}
              title={t('wechat.guardian', { tag: guardian.tag })}
              detail={t('wechat.guardianDetail', { time: timeName(guardian.linkedAt, today) })}
              endIcon="x-circle"
              onPress={() => unlink(guardian)}
            />
          ))}
        </Menu>
      )}
      <Section title={t('wechat.link')} note={t('wechat.linkNote')}>
        <Label size={16}>{t('wechat.steps', { joinArrays: '\n' })}</Label>
        {code && (
          <View style={styles.ticket}>
            <Pinyin testID="link-code" selectable size={32} style={styles.code}>
              {code}
            </Pinyin>
            <Note>{t('wechat.codeNote', { count: minutesLeft })}</Note>
          </View>
        )}
        <Problem text={problem} />
        {guardians ? (
          <Button
            testID="get-link-code"
            title={t(code ? 'wechat.newCode' : 'wechat.getCode')}
            color={code ? colors.white : colors.teal}
            busy={busy}
            disabled={guardians.length >= MAX_GUARDIANS}
            onPress={() => call('createLinkCode')}
          />
        ) : (
          <Button
            title={t(problem ? 'common:retry' : 'common:loading')}
            busy={!problem}
            onPress={() => call('guardians')}
          />
        )}
      </Section>
      <Section title={t('wechat.commandsTitle')} note={t('wechat.commandsNote')}>
        {t('wechat.commands', { returnObjects: true }).map(({ words, effect }) => (
          <View key={words}>
            <Label size={17} color={colors.link}>
              {words}
            </Label>
            <Note>{effect}</Note>
          </View>
        ))}
      </Section>
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: 'center', padding: spacing.md, borderRadius: radii.medium, backgroundColor: colors.cream },
  code: { letterSpacing: 4, userSelect: 'text' },
});
