import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Announcement } from '@/components/Announcement';
import { Layer } from '@/components/layers/Layer';
import { Text } from '@/components/Text';
import { useSignal } from '@/state/signal';
import { colour, corner, shadow, space } from '@/theme/tokens';
import { runningJob, type Job } from './job';

const stay = (): void => undefined;

function Progress({ title, percent }: Job): ReactNode {
  // A new key lifts it over a page that a link opens meanwhile.
  return (
    <Layer key={usePathname()} label={title} onDismiss={stay}>
      <View style={styles.stage}>
        <View style={styles.box}>
          <Text role="heading" aria-level={2} face="heading">
            {title}…
          </Text>
          <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
          <Announcement message="Keep the app open until this is done." />
        </View>
      </View>
    </Layer>
  );
}

/** Covers every screen while a job runs, since anything saved meanwhile could be replaced. */
export function JobProgress(): ReactNode {
  const job = useSignal(runningJob);
  return job && <Progress {...job} />;
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.margin },
  box: {
    width: '100%',
    maxWidth: 400,
    gap: space.md,
    padding: space.xl,
    borderRadius: corner.panel,
    backgroundColor: colour.sheet,
    boxShadow: shadow.floating,
  },
  track: { height: 6, overflow: 'hidden', borderRadius: corner.pill, backgroundColor: colour.line },
  done: { height: '100%', backgroundColor: colour.graphite },
});
