import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_CHILDREN } from '../../../functions/core/forms';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Host } from '../../components/Host';
import { Label } from '../../components/Label';
import { Loading } from '../../components/Loading';
import { Panel } from '../../components/Panel';
import { ParentPage } from '../../components/ParentPage';
import { Problem } from '../../components/Problem';
import { PromptBar } from '../../components/PromptBar';
import { RoundButton } from '../../components/RoundButton';
import { Tap } from '../../components/Tap';
import { selectChild, useFamily } from '../../stores/family';
import { setParentHoldsDevice } from '../../stores/gate';
import { useDataTrouble } from '../../stores/trouble';
import { syncNow } from '../../sync';
import { colors, spacing } from '../../theme';
import { ParentDoor, useThroughGate } from './ParentDoor';

function ChildRow({ child: { id, nickname, avatarId } }) {
  const { t } = useTranslation('account');
  const throughGate = useThroughGate();

  function handOver() {
    setParentHoldsDevice(false);
    selectChild(id);
  }

  return (
    <View style={styles.row}>
      <Tap testID="child" label={nickname} color={colors.cream} onPress={handOver} style={styles.child}>
        <Avatar avatarId={avatarId} size={76} />
        <Label size={24} numberOfLines={2} style={styles.name}>
          {nickname}
        </Label>
      </Tap>
      <RoundButton
        testID="edit-child"
        icon="edit-2"
        label={t('children.edit', { nickname })}
        onPress={() => throughGate('ChildForm', { childId: id })}
      />
    </View>
  );
}

function NotLoaded() {
  const { t } = useTranslation('account');
  if (!useDataTrouble()) return <Loading />;
  return (
    <>
      <Problem text={t('children.notLoaded')} />
      <Button title={t('common:retry')} onPress={syncNow} />
    </>
  );
}

export function ChildrenScreen() {
  const { t } = useTranslation('account');
  const { children, childrenLoaded } = useFamily();
  const throughGate = useThroughGate();
  const prompt = children.length > 0 && <PromptBar text={t('say.choose')} mood="point" />;

  return (
    <ParentPage testID="children" title={t('children.title')} action={<ParentDoor />} footer={prompt}>
      {!childrenLoaded && <NotLoaded />}
      {childrenLoaded && children.length === 0 && (
        <Panel color={colors.mist} style={styles.empty}>
          <Host size={140} mood="encourage" />
          <Label center size={24}>
            {t('children.empty')}
          </Label>
          <Label center size={16}>
            {t('children.emptyDetail')}
          </Label>
        </Panel>
      )}
      {children.map((child) => (
        <ChildRow key={child.id} child={child} />
      ))}
      {childrenLoaded && children.length < MAX_CHILDREN && (
        <Button
          testID="add-child"
          icon="plus"
          title={t('children.add')}
          color={colors.mustard}
          onPress={() => throughGate('ChildForm')}
        />
      )}
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  child: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  name: { flex: 1 },
});
