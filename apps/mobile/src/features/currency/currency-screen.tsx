import { sizes } from '@dayleaf/tokens';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { navigateBack } from '../../shared/navigation/navigate-back';
import {
  useDefaultCurrency,
  useUpdateProfileSettings,
} from '../profile-settings/profile-settings-queries';
import { CurrencyList } from './currency-list';

export default function CurrencyScreen() {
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
            paddingHorizontal={sizes.screenMargin}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
