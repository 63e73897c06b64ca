import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface TrackPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface TimelineTrackProps extends TrackPosition {
  color: string;
  /** The marker drawn on the line. */
  children: ReactNode;
}

/** One row's share of a route's vertical line. */
export function TimelineTrack({ color, isFirst, isLast, children }: TimelineTrackProps) {
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.line,
          { backgroundColor: color, top: isFirst ? '50%' : 0, bottom: isLast ? '50%' : 0 },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', width: 32, alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', width: 6 },
});
