// The plans, the subscribe button, the renewal terms and the links that the stores require.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlans, usePurchase } from '../../hooks/usePurchase.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { TextLink } from '../common/TextLink.js';
import { LegalLinks } from './LegalLinks.js';
import { PlanPicker, PlanPickerSkeleton } from './PlanPicker.js';
import { PurchaseNotice } from './PurchaseNotice.js';

function PlanForm({ plans, purchase }) {
  const [period, setPeriod] = useState('year');
  const plan = plans.find((candidate) => candidate.period === period) ?? plans[0];
  return (
    <View style={styles.form}>
      <PlanPicker plans={plans} selectedPlan={plan} onSelect={(selected) => setPeriod(selected.period)} />
      <Button
        label={`Subscribe for ${plan.priceText} a ${plan.period}`}
        isLoading={purchase.isBusy && !purchase.isRestore}
        isDisabled={purchase.isBusy || purchase.outcome === 'unverified'}
        onPress={() => purchase.purchasePlan(plan.id)}
      />
      <AppText variant="bodySmall" color="textMuted" align="center">
        {`Renews automatically every ${plan.period} until you cancel in your store account’s settings.`}
      </AppText>
    </View>
  );
}

function StoreUnavailableCard({ onRetry }) {
  return (
    <Card>
      <AppText variant="title" role="heading">
        The store isn’t available
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        Plans can’t be shown or bought on this phone right now. Everything free in Wayside still works.
      </AppText>
      <Button label="Try again" variant="outline" onPress={onRetry} />
    </Card>
  );
}

export function PurchasePanel({ onNoticeLayout }) {
  const plans = usePlans();
  const purchase = usePurchase();
  const hasPlans = plans.data?.length > 0;
  return (
    <View>
      {Boolean(purchase.outcome ?? purchase.error) && (
        <View onLayout={onNoticeLayout} style={styles.notice}>
          <PurchaseNotice purchase={purchase} />
        </View>
      )}
      {plans.isPending && <PlanPickerSkeleton />}
      {hasPlans && <PlanForm plans={plans.data} purchase={purchase} />}
      {!plans.isPending && !hasPlans && <StoreUnavailableCard onRetry={plans.refetch} />}
      <View style={styles.links}>
        <TextLink
          label={purchase.isBusy && purchase.isRestore ? 'Restoring…' : 'Restore'}
          color="textPrimary"
          isDisabled={purchase.isBusy}
          onPress={purchase.restorePurchases}
        />
        <LegalLinks />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
  form: { gap: SPACING.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xl },
});
