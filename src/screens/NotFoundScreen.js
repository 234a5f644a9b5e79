// Shown for a link or notification that leads nowhere.
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { useOpenTab } from '../hooks/useOpenTab.js';

export function NotFoundScreen() {
  const openTab = useOpenTab();
  return (
    <Screen title="Not found">
      <ScreenBody>
        <StateMessage
          icon="trail-sign-outline"
          caption="Broken link"
          title="This road goes"
          emphasis="nowhere."
          message="The link is incomplete, or it points to something that isn’t in Wayside."
          action={{ label: 'Browse the map', onPress: () => openTab('Map') }}
        />
      </ScreenBody>
    </Screen>
  );
}
