import { FactList } from '../../components/shared/FactList';
import { HeroMessage } from '../../components/shared/HeroMessage';
import { Button, Section, StackScreen } from '../../components/ui';
import { useOpenPage } from '../../hooks/useOpenPage';
import { useServices } from '../../hooks/useServices';
import { DISCLOSURES_BY_HEADING } from './disclosures';

export function PrivacyScreen() {
  const { legalUrls } = useServices().platform;
  const openPage = useOpenPage();

  return (
    <StackScreen title="What leaves this phone">
      <HeroMessage
        label="Privacy"
        title="Your walks stay with you"
        message="Fellmark never uploads your walks, photos, notes or plans. It has no advertising, analytics or tracking."
      />
      {Object.entries(DISCLOSURES_BY_HEADING).map(([heading, disclosures]) => (
        <Section key={heading} title={heading}>
          <FactList facts={disclosures} />
        </Section>
      ))}
      <Button label="Read the privacy policy" variant="link" onPress={() => openPage(legalUrls.privacy)} />
    </StackScreen>
  );
}
