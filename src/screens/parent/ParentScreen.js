import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../components/Label';
import { ParentPage } from '../../components/ParentPage';
import { Picture } from '../../components/Picture';
import { getActiveChildId, useFamily } from '../../stores/family';
import { useRecords } from '../../stores/records';
import { spacing } from '../../theme';
import { ChildMenu } from './ChildMenu';
import { ChildToday } from './ChildToday';
import { Chip } from './Chip';
import { FamilyMenu } from './FamilyMenu';
import { TroubleNotice } from './TroubleNotice';

export function ParentScreen({ navigation }) {
  const { t } = useTranslation('parent');
  const children = useFamily((family) => family.children);
  const [chosenId, choose] = useState(getActiveChildId);
  const record = useRecords((records) => records[chosenId] ?? records[children[0]?.id]);
  const openForChild = (route) => navigation.navigate(route, { childId: record.child.id });

  return (
    <ParentPage testID="parent" title={t('title')} onBack={navigation.goBack}>
      <TroubleNotice />
      {children.length > 1 && (
        <View style={styles.children}>
          {children.map(({ id, nickname, avatarId }) => (
            <Chip
              key={id}
              testID="about-child"
              title={nickname}
              chosen={id === record?.child.id}
              onPress={() => choose(id)}
            >
              <Picture name={avatarId} size={28} />
            </Chip>
          ))}
        </View>
      )}
      {record && <ChildToday child={record.child} open={openForChild} />}
      {record && <ChildMenu record={record} open={openForChild} />}
      <Label role="heading" size={20}>
        {t('family')}
      </Label>
      <FamilyMenu open={navigation.navigate} />
    </ParentPage>
  );
}

const styles = StyleSheet.create({ children: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
