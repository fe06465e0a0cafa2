import { useSession } from '@safety/client/react/session-hooks';
import { appendWaypoint, setWaypointTime, type Stop } from '@safety/core/journeys/draft';
import { MAX_WAYPOINTS, type WaypointInput } from '@safety/core/journeys/plan';
import { hasPosition } from '@safety/core/journeys/route';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FutureTimeField } from '../../shell/future-time-field';
import { Button, IconButton } from '../../ui/button';
import { useTranslate } from '../../ui/locale';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { messages as journeyMessages } from '../messages';
import { messages } from './messages';
import { StopSheet } from './stop-sheet';

interface WaypointsFieldProps {
  value: WaypointInput[];
  error: string | undefined;
  onChange: (waypoints: WaypointInput[]) => void;
}

export function WaypointsField({ value, error, onChange }: WaypointsFieldProps): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const [isAdding, setIsAdding] = useState(false);
  const addLabel = t(value.length === 0 ? messages.addStart : messages.addWaypoint);

  function addStop(stop: Stop): void {
    onChange(appendWaypoint(value, stop, session.getServerTime()));
    setIsAdding(false);
  }

  return (
    <Section title={t(journeyMessages.waypoints)}>
      {value.map(({ name, dueAt }, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.time}>
            <FutureTimeField
              label={t(index === 0 ? messages.leaveAt : messages.reachAt, { name })}
              value={dueAt}
              onChange={(changedAt) => onChange(setWaypointTime(value, index, changedAt))}
            />
          </View>
          <IconButton
            icon={X}
            label={t(messages.removeWaypoint, { name })}
            onPress={() => onChange(value.filter((_waypoint, otherIndex) => otherIndex !== index))}
          />
        </View>
      ))}
      {error && (
        <Text variant="smallStrong" color="danger">
          {error}
        </Text>
      )}
      {value.length < MAX_WAYPOINTS && (
        <Button label={addLabel} icon={Plus} variant="outline" onPress={() => setIsAdding(true)} />
      )}
      {isAdding && (
        <StopSheet
          title={addLabel}
          near={value.filter(hasPosition).at(-1)}
          onPick={addStop}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  time: { flex: 1 },
});
