import { useTranslation } from 'react-i18next';
import { ParentPage } from '../../components/ParentPage';
import { Problem } from '../../components/Problem';
import { useRecords } from '../../stores/records';

/** Makes the screen that shows `Content` the record of the route's child, who may meanwhile be deleted elsewhere. */
export const childScreen = (name, Content) =>
  function ChildScreen({ navigation, route }) {
    const { t } = useTranslation('parent');
    const record = useRecords((records) => records[route.params.childId]);
    const title = record ? t(`${name}.title`, { nickname: record.child.nickname }) : t('title');
    return (
      <ParentPage testID={name} title={title} onBack={navigation.goBack}>
        {record ? <Content record={record} navigation={navigation} /> : <Problem text={t('sync:error.childDeleted')} />}
      </ParentPage>
    );
  };
