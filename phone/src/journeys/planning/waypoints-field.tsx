import { useSession } from '@safety/client/react/session-hooks';
import { appendWaypoint, setWaypointTime, type Stop } from '@safety/core/journeys/draft';
import { MAX_WAYPOINTS, type WaypointInput } from '@safety/core/journeys/plan';
import { hasPosition } from '@safety/core/journeys/route';
import { DAY_MS } from '@safety/core/time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../shell/hooks';
import { Button, IconButton } from '../../ui/button';
import { useFormatter, useTranslate } from '../../ui/locale';
import { PickerField } from '../../ui/picker-field';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { messages as journeyMessages } from '../messages';
import { messages } from './messages';
import { StopSheet } from './stop-sheet';

const MAX_DAYS_AHEAD = 365;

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
            <TimeField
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

interface TimeFieldProps {
  label: string;
  value: string;
  onChange: (timestamp: string) => void;
}

function TimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  const { formatDateTime } = useFormatter();
  const { DateTimePicker } = useDevice();
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      label={label}
      text={formatDateTime(value)}
      icon={CalendarClock}
      onPress={() => setIsOpen(!isOpen)}
    >
      {isOpen && (
        <DateTimePicker
          value={new Date(value)}
          maximumValue={new Date(session.getServerTime() + MAX_DAYS_AHEAD * DAY_MS)}
          accessibilityLabel={label}
          onChange={(date) => onChange(date.toISOString())}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  time: { flex: 1 },
});
