// The links to the terms and the privacy policy, for a parent that lays them out in a row.
import { useNavigation } from '@react-navigation/native';

import { TextLink } from '../common/TextLink.js';

const LABELS_BY_DOCUMENT = { terms: 'Terms', privacy: 'Privacy' };

export function LegalLinks() {
  const navigation = useNavigation();
  return Object.entries(LABELS_BY_DOCUMENT).map(([document, label]) => (
    <TextLink
      key={document}
      label={label}
      color="textPrimary"
      onPress={() => navigation.navigate('Legal', { document })}
    />
  ));
}
