import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { AboutSection } from './sections/about-section';
import { DataSection } from './sections/data-section';
import { EraseSection } from './sections/erase-section';
import { JournalSection } from './sections/journal-section';

export default function SettingsScreen() {
  return (
    <Screen>
      <NavigationHeader title="Settings" />
      <ScreenScrollView>
        <JournalSection />
        <DataSection />
        <AboutSection />
        <EraseSection />
      </ScreenScrollView>
    </Screen>
  );
}
