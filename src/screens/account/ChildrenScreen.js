import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_CHILDREN } from '../../../functions/core/forms';
import { Button } from '../../components/Button';
import { Hills } from '../../components/Hills';
import { Host } from '../../components/Host';
import { Label } from '../../components/Label';
import { Ledge } from '../../components/Ledge';
import { Loading } from '../../components/Loading';
import { OfflineNote } from '../../components/OfflineNote';
import { Panel } from '../../components/Panel';
import { PopIn } from '../../components/PopIn';
import { Problem } from '../../components/Problem';
import { PromptBar } from '../../components/PromptBar';
import { Scatter } from '../../components/Scatter';
import { Screen } from '../../components/Screen';
import { useAppWidth } from '../../components/useAppWidth';
import { useTabletScale } from '../../components/useTabletScale';
import { selectChild, useFamily } from '../../stores/family';
import { setJustSignedIn } from '../../stores/gate';
import { useDataTrouble } from '../../stores/trouble';
import { syncNow } from '../../sync';
import { colors, column, spacing, wideColumn } from '../../theme';
import { ChildBadge } from './ChildBadge';
import { ParentDoor, useThroughGate } from './ParentDoor';

const TINTS = [colors.mustard, colors.lavender, colors.water, colors.peach, colors.blush, colors.cream];
const LARGEST_FACE = 190;
const SCENERY = [
  { name: 'sun', size: 68, top: '14%', right: '9%' },
  { name: 'cloud', size: 76, top: '17%', left: '6%' },
  { name: 'tulip', size: 40, bottom: '17%', left: '6%' },
  { name: 'sunflower', size: 48, bottom: '19%', right: '6%' },
];

const meadow = (
  <>
    <Hills top="44%" color={colors.meadow} />
    <Scatter pictures={SCENERY} />
  </>
);

function handOverTo(childId) {
  setJustSignedIn(false);
  selectChild(childId);
}

function NotLoaded() {
  const { t } = useTranslation('account');
  if (!useDataTrouble()) return <Loading />;
  return (
    <Panel style={styles.notice}>
      <Problem text={t('children.notLoaded')} />
      <Button title={t('common:retry')} onPress={syncNow} />
    </Panel>
  );
}

function NoChildren() {
  const { t } = useTranslation('account');
  return (
    <Panel color={colors.cream} style={styles.notice}>
      <Host size={140} mood="encourage" />
      <Label center size={24}>
        {t('children.empty')}
      </Label>
      <Label center size={16}>
        {t('children.emptyDetail')}
      </Label>
    </Panel>
  );
}

export function ChildrenScreen() {
  const { t } = useTranslation('account');
  const { children, childrenLoaded } = useFamily();
  const throughGate = useThroughGate();
  const scale = useTabletScale();
  const abreast = children.length > 1 ? 2 : 1;
  const size = Math.min(LARGEST_FACE * scale, Math.floor(useAppWidth() / abreast - 2 * spacing.lg));

  return (
    <Screen testID="children" color={colors.mist} backdrop={meadow}>
      <OfflineNote />
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.header}>
          <Label role="heading" size={28 * scale}>
            {t('children.title')}
          </Label>
          <ParentDoor />
        </View>
        <View style={styles.middle}>
          {!childrenLoaded && <NotLoaded />}
          {childrenLoaded && children.length === 0 && <NoChildren />}
          {children.length > 0 && (
            <View style={styles.faces}>
              {children.map((child, index) => (
                <PopIn key={child.id} delay={index * 90}>
                  <ChildBadge
                    child={child}
                    size={size}
                    color={TINTS[index]}
                    onChoose={() => handOverTo(child.id)}
                    onEdit={() => throughGate('ChildForm', { childId: child.id })}
                  />
                </PopIn>
              ))}
            </View>
          )}
          {childrenLoaded && children.length < MAX_CHILDREN && (
            <Button
              testID="add-child"
              icon="plus"
              title={t('children.add')}
              color={children.length > 0 ? colors.white : colors.mustard}
              onPress={() => throughGate('ChildForm')}
              style={styles.add}
            />
          )}
        </View>
      </ScrollView>
      {children.length > 0 && (
        <Ledge color={colors.meadow}>
          <PromptBar text={t('say.choose')} mood="point" />
        </Ledge>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { ...wideColumn, flexGrow: 1, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  middle: { flexGrow: 1, justifyContent: 'center', gap: 2 * spacing.lg, paddingVertical: spacing.xl },
  notice: { ...column, alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  faces: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xl },
  add: { alignSelf: 'center', paddingHorizontal: spacing.xl },
});
