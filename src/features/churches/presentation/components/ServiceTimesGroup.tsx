import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/theme/metrics';

/** One row for each line of `serviceTimes`. Renders nothing if there is none. */
export function ServiceTimesGroup({ serviceTimes }: { serviceTimes: string | null }) {
  if (!serviceTimes) return null;
  return (
    <RowGroup heading="Service times">
      {serviceTimes.split(/\s*\n\s*/).map((line, index) => (
        <AppText key={index} color="textPrimary" style={styles.line}>
          {line}
        </AppText>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
