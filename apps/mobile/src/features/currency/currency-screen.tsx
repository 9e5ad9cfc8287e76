import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { navigateBack } from '../../shared/navigation/navigate-back';
import {
  useDefaultCurrency,
  useUpdateProfileSettings,
} from '../profile-settings/profile-settings-queries';
import { CurrencyList } from './currency-list';

export default function CurrencyScreen() {
  const insets = useSafeAreaInsets();
  const selectedCode = useDefaultCurrency();
  const updateMutation = useUpdateProfileSettings();

  function selectCurrency(defaultCurrency: string): void {
    if (updateMutation.isPending || updateMutation.isSuccess) return;
    updateMutation.mutate({ defaultCurrency }, { onSuccess: navigateBack });
  }

  return (
    <Screen>
      <NavigationHeader title="Default currency" />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {selectedCode !== undefined && (
          <CurrencyList
            selectedCode={selectedCode}
            onSelect={selectCurrency}
            bottomInset={insets.bottom}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
