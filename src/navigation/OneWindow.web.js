import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Host } from '../components/Host';
import { Label } from '../components/Label';
import { Screen } from '../components/Screen';
import { useAfterPause } from '../components/useAfterPause';
import { spacing } from '../theme';

// A reloaded page lets go within this time, so it is not mistaken for another tab.
const HAND_OVER_MS = 1000;

function useTurn() {
  const [ours, setOurs] = useState(false);
  useEffect(() => {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    navigator.locks.request('ziya', () => {
      setOurs(true);
      return released;
    });
    return release;
  }, []);
  return ours;
}

/** Tabs share one storage and would overwrite each other's answers and time, so a second waits for the first to close. */
export function OneWindow({ children }) {
  const { t } = useTranslation('sync');
  const ours = useTurn();
  const [waited, setWaited] = useState(false);
  useAfterPause(!ours, HAND_OVER_MS, () => setWaited(true));
  if (ours) return children;
  if (!waited) return null;
  return (
    <Screen testID="other-tab" style={styles.middle}>
      <Host size={140} mood="point" />
      <Label center role="heading" size={22}>
        {t('otherTab.title')}
      </Label>
      <Label center size={17}>
        {t('otherTab.body')}
      </Label>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
});
