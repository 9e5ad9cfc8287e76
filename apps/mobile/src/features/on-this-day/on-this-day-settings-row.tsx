import {
  updatePreferences,
  usePreferences,
} from '../../infrastructure/preferences/preferences-store';
import { Divider } from '../../shared/components/divider';
import { ListRow } from '../../shared/components/list-row';
import { Toggle } from '../../shared/components/toggle';
import { showToast } from '../../shared/feedback/feedback';
import { formatCount } from '../../shared/text/format-count';

export function OnThisDaySettingsRow() {
  const { isOnThisDayEnabled, hiddenMemoryDates } = usePreferences();

  function clearHiddenDates(): void {
    updatePreferences({ hiddenMemoryDates: [] });
    showToast({
      message: 'Hidden days can appear again.',
      action: { label: 'Undo', onPress: () => updatePreferences({ hiddenMemoryDates }) },
    });
  }

  return (
    <>
      <ListRow
        icon="calendar"
        title="On this day"
        trailing={
          <Toggle
            label="On this day"
            value={isOnThisDayEnabled}
            onChange={(value) => updatePreferences({ isOnThisDayEnabled: value })}
          />
        }
      />
      {isOnThisDayEnabled && hiddenMemoryDates.length > 0 && (
        <>
          <Divider />
          <ListRow
            icon="hide"
            title={`Unhide ${formatCount(hiddenMemoryDates.length, 'day')}`}
            trailing={null}
            onPress={clearHiddenDates}
          />
        </>
      )}
    </>
  );
}
