// Plan a drive: the two ways to make a plan, and the plans made so far.
import { StyleSheet } from 'react-native';

import { getUserMessage } from '../../domain/errors.js';
import { formatDistance, formatMegabytes, formatShortDate } from '../../domain/format.js';
import { MAX_GPX_BYTES } from '../../domain/routePlans/limits.js';
import { Headline } from '../components/common/Headline.js';
import { ListRow } from '../components/common/ListRow.js';
import { ProgressBar } from '../components/common/ProgressBar.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { SectionHeader } from '../components/common/SectionHeader.js';
import { Banner } from '../components/feedback/Banner.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { useRoutePlans } from '../hooks/useHistory.js';
import { useGpxImport } from '../hooks/useRoutePlan.js';
import { useSetting } from '../hooks/useSettings.js';
import { SPACING } from '../theme/layout.js';

export function RoutePlansScreen({ navigation }) {
  const plans = useRoutePlans();
  const units = useSetting('units');
  const openPlan = (plan) => navigation.navigate('RoutePlanDetail', { planId: plan.id });
  const { importGpx, isImporting, progress, error, dismissError } = useGpxImport({ onImported: openPlan });

  return (
    <Screen title="Plan a drive">
      <ScreenBody>
        <Headline text="See what’s on" emphasis="the way." isSmall style={styles.block} />
        <ListRow
          icon="location-outline"
          title="Pick stops"
          subtitle="Choose cities and markers"
          onPress={() => navigation.navigate('RouteStops')}
        />
        <ListRow
          icon="document-attach-outline"
          title="Import a GPX route"
          subtitle={`From any planner, up to ${formatMegabytes(MAX_GPX_BYTES)}`}
          isDisabled={isImporting}
          onPress={importGpx}
        />
        {progress > 0 && <ProgressBar label="Reading the route" progress={progress} style={styles.block} />}
        {error && (
          <Banner
            icon="alert-circle-outline"
            color="error"
            title="That file wasn’t imported"
            message={getUserMessage(error)}
            onDismiss={dismissError}
            style={styles.block}
          />
        )}
        {plans.length === 0 ? (
          <StateMessage
            isCompact
            icon="map-outline"
            title="No plans yet"
            message="A plan lists the markers in driving order, and loads the road ahead before you lose signal."
          />
        ) : (
          <SectionHeader title="Your plans" isMinor />
        )}
        {plans.map((plan) => (
          <ListRow
            key={plan.id}
            icon="map-outline"
            title={plan.name}
            subtitle={`${formatDistance(plan.distanceM, units)} · ${formatShortDate(plan.createdAt)}`}
            onPress={() => openPlan(plan)}
          />
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ block: { marginVertical: SPACING.md } });
