// The privacy notice or the terms.
import { View } from 'react-native';

import { LEGAL_DOCUMENTS } from '../../domain/legalDocuments.js';
import { AppText } from '../components/common/AppText.js';
import { Headline } from '../components/common/Headline.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { SectionHeader } from '../components/common/SectionHeader.js';
import { useServices } from '../hooks/useServices.js';

export function LegalScreen({ route }) {
  const { supportEmail } = useServices().config;
  const { title, headline, emphasis, sections } = LEGAL_DOCUMENTS[route.params.document];
  const contactSection = { heading: 'Questions', text: `Write to ${supportEmail}.` };
  return (
    <Screen title={title}>
      <ScreenBody>
        <Headline text={headline} emphasis={emphasis} isSmall />
        {[...sections, contactSection].map(({ heading, text }) => (
          <View key={heading}>
            <SectionHeader title={heading} />
            <AppText color="textSecondary" selectable>
              {text}
            </AppText>
          </View>
        ))}
      </ScreenBody>
    </Screen>
  );
}
