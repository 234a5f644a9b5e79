// Records the style that the app asks of the status bar, for SystemBars. The last one mounted applies.
import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useStylesById = create(() => ({}));

export function StatusBarStandIn({ style }) {
  const id = useId();
  useEffect(() => {
    useStylesById.setState({ [id]: style });
    return () => useStylesById.setState({ [id]: null });
  }, [id, style]);
  return null;
}

export function useStatusBarStyle() {
  return useStylesById((stylesById) => Object.values(stylesById).findLast(Boolean));
}
