import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { GameSegment } from '../../games/GameSegment';
import { RESULTS } from '../../learning/lessonFlow';
import { ITEM_VIEWS } from './lessonItems';
import { Results } from './results/Results';
import { StepBreak } from './StepBreak';
import { StepHeader } from './StepHeader';
import { STEP_PLACES } from './stepPlaces';
import { useAskToLeave } from './useAskToLeave';
import { useLessonRun } from './useLessonRun';

const BREAK = 'break';

export function LessonPlayer({ pack, navigation }) {
  const run = useLessonRun(pack);
  const { place, item } = run;
  const kind = run.betweenSteps ? BREAK : item.kind;
  const leave = useAskToLeave(navigation, kind !== RESULTS);
  const header = <StepHeader step={place.step} shareDone={run.shareDone} onClose={leave} />;
  const position = `${place.step} ${place.item} ${kind}`;
  const read = (itemId) => navigation.replace('Reader', { itemId });

  function view() {
    if (kind === RESULTS)
      return <Results pack={pack} place={place} onRetest={run.retest} onRead={read} onLeave={leave} />;
    if (kind === 'game') {
      return (
        <GameSegment
          key={position}
          pack={pack}
          segment={item.segment}
          header={header}
          place={place.draft}
          onItem={(played) => run.keep(played.place, played.attempts)}
          onDone={({ score }) => run.moveOn({ score })}
        />
      );
    }
    if (kind === BREAK) return <StepBreak header={header} nextStep={place.step} onContinue={run.enterStep} />;
    const Item = ITEM_VIEWS[kind];
    return (
      <Screen {...STEP_PLACES[place.step]}>
        {header}
        <Item key={position} pack={pack} run={run} />
      </Screen>
    );
  }

  return (
    <View testID={`lesson ${pack.lesson.id} ${position}`} style={styles.fill}>
      {view()}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
