// Pauses or resumes the current reading.
import { useServices } from '../../hooks/useServices.js';
import { IconButton } from '../common/IconButton.js';

export function PauseButton({ isPaused, size }) {
  const { speech } = useServices();
  return (
    <IconButton
      icon={isPaused ? 'play' : 'pause'}
      label={isPaused ? 'Resume reading' : 'Pause reading'}
      variant="primary"
      size={size}
      onPress={isPaused ? speech.resumePlayback : speech.pausePlayback}
    />
  );
}
