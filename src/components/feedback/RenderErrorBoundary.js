// Replaces a tree that failed to render with a Retry screen. Services live outside React, so a trip goes on.
import { ErrorBoundary } from 'react-error-boundary';

import { Screen, ScreenBody } from '../common/Screen.js';
import { ErrorState } from './ErrorState.js';

export function RenderErrorBoundary({ onBack, children }) {
  const renderFallback = ({ resetErrorBoundary }) => (
    <Screen>
      <ScreenBody>
        <ErrorState
          message="Wayside couldn’t show this screen. Your trips and saved markers are safe."
          onRetry={resetErrorBoundary}
          secondaryAction={onBack && { label: 'Go back', onPress: onBack }}
        />
      </ScreenBody>
    </Screen>
  );
  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}
