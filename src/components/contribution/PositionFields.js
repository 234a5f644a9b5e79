// A marker's position, from a pin on the map, the phone's position or typed coordinates.
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { getUserMessage } from '../../../domain/errors.js';
import { parsePositionText, toPositionText } from '../../../domain/submission.js';
import { useCurrentFix } from '../../hooks/useCurrentFix.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/layout.js';
import { Button } from '../common/Button.js';
import { Banner } from '../feedback/Banner.js';
import { FormTextField } from '../form/TextField.js';
import { PositionMap } from './PositionMap.js';

const MAX_PRECISE_ACCURACY_M = 50;
// The iOS number pads have no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The form's position, or null while either coordinate is blank or invalid. */
export function useFormPosition({ control }) {
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  return useMemo(() => parsePositionText({ lat, lng }), [lat, lng]);
}

export function PositionFields({ form, nearbyMarkers }) {
  const { linking } = useServices();
  const position = useFormPosition(form);
  const fixRequest = useCurrentFix();
  const inputProps = {
    control: form.control,
    keyboardType: KEYBOARD_TYPE,
    autoCorrect: false,
    returnKeyType: 'done',
    style: styles.coordinate,
  };

  function setPosition(newPosition) {
    for (const [name, text] of Object.entries(toPositionText(newPosition))) {
      form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  function handleMapPress(newPosition) {
    fixRequest.reset();
    setPosition(newPosition);
  }

  return (
    <>
      <View style={styles.sources}>
        <PositionMap position={position} markers={nearbyMarkers} onChange={handleMapPress} />
        <Button
          label="Use my position"
          icon="locate-outline"
          variant="outline"
          isLoading={fixRequest.isPending}
          onPress={() => fixRequest.mutate(undefined, { onSuccess: setPosition })}
        />
        {fixRequest.isError && (
          <Banner
            icon="location-outline"
            color="error"
            message={getUserMessage(fixRequest.error)}
            action={
              fixRequest.error.code === 'permission-denied' && {
                label: 'Open Settings',
                onPress: linking.openSettings,
              }
            }
          />
        )}
        {fixRequest.data?.accuracyM > MAX_PRECISE_ACCURACY_M && (
          <Banner
            icon="location-outline"
            color="warning"
            message="Your position is only approximate. Check the pin, and move it if needed."
          />
        )}
      </View>
      <View style={styles.coordinates}>
        <FormTextField {...inputProps} name="lat" label="Latitude" placeholder="−90 to 90" />
        <FormTextField {...inputProps} name="lng" label="Longitude" placeholder="−180 to 180" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sources: { gap: SPACING.md },
  coordinates: { flexDirection: 'row', gap: SPACING.lg },
  coordinate: { flex: 1 },
});
