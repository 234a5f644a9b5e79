// Tells the user that something could not be stored or read on this phone.
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices.js';
import { Banner } from './Banner.js';

const FAULT_CONTENT = {
  'storage-full': {
    title: 'Your phone is out of storage',
    message: 'Free up some space so that Wayside can keep saving your trips.',
  },
  'write-failed': {
    title: 'A change wasn’t saved',
    message: 'Wayside couldn’t write to this phone. It will try again with your next change.',
  },
  'corrupt-data': {
    title: 'Some saved data is damaged',
    message: 'Wayside kept a copy of the part it couldn’t read. Everything else is intact.',
  },
};

export function StorageFaultBanner({ style }) {
  const { storageMonitor } = useServices();
  const fault = useStore(storageMonitor.store, (state) => state.fault);
  if (!fault) return null;
  return (
    <Banner
      icon="warning-outline"
      color="error"
      {...FAULT_CONTENT[fault]}
      onDismiss={storageMonitor.dismissFault}
      style={style}
    />
  );
}
