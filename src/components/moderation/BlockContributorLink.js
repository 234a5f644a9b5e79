// Blocks the author of a submission or report from contributing, or lifts the block.
import { StyleSheet } from 'react-native';

import {
  useIsContributorBlocked,
  useModerationAction,
  useRefreshModeration,
} from '../../hooks/useModeration.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/layout.js';
import { TextLink } from '../common/TextLink.js';
import { useConfirmation } from '../feedback/ConfirmDialog.js';
import { useShowToast } from '../feedback/Toast.js';

export function BlockContributorLink({ contributorId, isCompact }) {
  const { moderation } = useServices();
  const showToast = useShowToast();
  const requestConfirmation = useConfirmation();
  const refreshModeration = useRefreshModeration();
  const isBlocked = useIsContributorBlocked(contributorId);
  const update = useModerationAction(moderation.setContributorBlocked, (input) => {
    showToast({ message: input.isBlocked ? 'Contributor blocked.' : 'Contributor unblocked.' });
    return refreshModeration();
  });

  async function blockContributor() {
    const isConfirmed = await requestConfirmation({
      title: 'Block this contributor?',
      message:
        'They won’t be able to send submissions, photos or reports. What they already sent stays in the queue.',
      confirmLabel: 'Block',
    });
    if (isConfirmed) update.mutate({ contributorId, isBlocked: true });
  }

  const action = isBlocked
    ? {
        label: isCompact ? 'Unblock' : 'Unblock contributor',
        color: 'error',
        onPress: () => update.mutate({ contributorId, isBlocked: false }),
      }
    : { label: isCompact ? 'Block' : 'Block contributor', color: 'textMuted', onPress: blockContributor };
  return <TextLink {...action} isDisabled={update.isPending} style={styles.link} />;
}

const styles = StyleSheet.create({ link: { alignSelf: 'center', marginVertical: -SPACING.sm } });
