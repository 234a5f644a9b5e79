// Airplane mode, the test push, and the switches between production adapters and their fakes.
import { useStore } from 'zustand';

import { ListRow } from '../../src/components/common/ListRow.js';
import { SectionHeader } from '../../src/components/common/SectionHeader.js';
import { SwitchRow } from '../../src/components/form/SwitchRow.js';
import { useServices } from '../../src/hooks/useServices.js';
import { useUser } from '../../src/hooks/useUser.js';

const SWITCHES = [
  { field: 'isAirplaneMode', title: 'Airplane mode', subtitle: 'Cuts off the emulators, but not Metro' },
  { field: 'isPushFake', title: 'Fake push channel', subtitle: 'Only test pushes arrive' },
  { field: 'isMediaFake', title: 'Fake media store', subtitle: 'Photos stay on this device' },
];

export function NetworkSection({ runAction }) {
  const { devStore, notifications, pushChannel } = useServices();
  const devState = useStore(devStore);
  const user = useUser();

  async function sendTestPush() {
    await notifications.requestPermission();
    await pushChannel.emitTestMessage();
  }

  return (
    <>
      <SectionHeader title="Network" isMinor />
      {SWITCHES.map(({ field, title, subtitle }) => (
        <SwitchRow
          key={field}
          title={title}
          subtitle={subtitle}
          value={devState[field]}
          onChange={(value) => devStore.setState({ [field]: value })}
        />
      ))}
      <ListRow
        title="Send a test push"
        subtitle={user ? 'Its tap opens My submissions' : 'Sign in first'}
        isDisabled={!user}
        onPress={() => runAction(sendTestPush)}
      />
    </>
  );
}
