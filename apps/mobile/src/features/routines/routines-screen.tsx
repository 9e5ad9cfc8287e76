import { spacing } from '@dayleaf/tokens';
import type { Routine } from '@dayleaf/types';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconBadge } from '../../shared/components/icon-badge';
import { ListGroup } from '../../shared/components/list-group';
import { ListRow } from '../../shared/components/list-row';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { Toggle } from '../../shared/components/toggle';
import type { LocalDate } from '../../shared/dates/local-date';
import { useToday } from '../../shared/dates/today-store';
import { useRoutines, useUpdateRoutine } from './routine-queries';

function describeSchedule({ active, startDate }: Routine, today: LocalDate): string {
  if (!active) return 'Paused';
  return startDate > today ? 'Starts tomorrow' : 'Every day';
}

function RoutineRow({ routine }: { routine: Routine }) {
  const today = useToday();
  const updateMutation = useUpdateRoutine();
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <ListRow
          title={routine.text}
          subtitle={describeSchedule(routine, today)}
          icon={routine.active ? 'repeat' : 'pause'}
          trailing={null}
          onPress={() =>
            router.navigate({ pathname: '/routine-editor', params: { routineId: routine.id } })
          }
        />
      </View>
      <Toggle
        label={`Repeat ${routine.text}`}
        value={routine.active}
        onChange={(active) => updateMutation.mutate({ id: routine.id, active })}
      />
    </View>
  );
}

export default function RoutinesScreen() {
  const { data: routines } = useRoutines();
  const addButton = (
    <Button
      label="Add a routine"
      icon="add"
      variant={routines?.length === 0 ? 'primary' : 'secondary'}
      onPress={() => router.navigate('/routine-editor')}
    />
  );
  return (
    <Screen>
      <NavigationHeader title="Routines" />
      <ScreenScrollView contentContainerStyle={{ paddingTop: spacing.xs }}>
        {routines?.length === 0 && (
          <EmptyState
            artwork={<IconBadge icon="repeat" size={72} />}
            title="Small things, every day"
            message="A routine joins your checklist each morning, ready to tick."
          >
            {addButton}
          </EmptyState>
        )}
        {routines && routines.length > 0 && (
          <>
            <ListGroup title="On each day’s checklist">
              {routines.map((routine) => (
                <RoutineRow key={routine.id} routine={routine} />
              ))}
            </ListGroup>
            {addButton}
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  title: { flex: 1 },
});
