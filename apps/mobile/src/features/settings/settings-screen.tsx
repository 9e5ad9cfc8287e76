import { useAccount } from '../../infrastructure/session/session-hooks';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { AccountActionsSection } from '../account/account-actions-section';
import { AccountCard } from '../account/account-card';
import { AboutSection } from './sections/about-section';
import { DataSection } from './sections/data-section';
import { EraseSection } from './sections/erase-section';
import { JournalSection } from './sections/journal-section';

export default function SettingsScreen() {
  const account = useAccount();
  return (
    <Screen>
      <NavigationHeader title="Settings" />
      <ScreenScrollView>
        <AccountCard />
        <JournalSection />
        <DataSection />
        <AboutSection />
        {account ? <AccountActionsSection /> : <EraseSection />}
      </ScreenScrollView>
    </Screen>
  );
}
