import { useTranslation } from 'react-i18next';
import { childScreen } from '../childScreen';
import { timeName } from '../dates';
import { Note } from '../Section';
import { Accuracies } from './Accuracies';
import { GrowthChart } from './GrowthChart';
import { HardCharacters } from './HardCharacters';
import { MinutesChart } from './MinutesChart';
import { Sessions } from './Sessions';
import { Tonight } from './Tonight';
import { Totals } from './Totals';
import { Units } from './Units';
import { useReport } from './useReport';
import { NoVerdict, Verdict } from './Verdict';

function Report({ record }) {
  const { t } = useTranslation('parent');
  const { report, whole, error, retry } = useReport(record);
  return (
    <>
      {whole ? <Verdict report={report} /> : <NoVerdict error={error} onRetry={retry} />}
      <Totals report={report} />
      {report.lastSeenAt && <Note>{t('report.asOf', { time: timeName(report.lastSeenAt, report.today) })}</Note>}
      <Tonight record={record} report={report} />
      {report.growth.length > 0 && <GrowthChart report={report} />}
      {whole && <Accuracies name="steps" figures={report.steps} />}
      {report.hard.length > 0 && <HardCharacters report={report} />}
      {whole && <Accuracies name="abilities" figures={report.abilities} />}
      {whole && <MinutesChart report={report} />}
      <Units record={record} units={report.units} />
      {whole && report.sessions.length > 0 && <Sessions report={report} />}
    </>
  );
}

export const ReportScreen = childScreen('report', Report);
