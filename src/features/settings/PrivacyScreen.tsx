import {
  AppText,
  Button,
  HeroCard,
  IconBadge,
  ListGroup,
  ListRow,
  Section,
  StackScreen,
} from '../../components/ui';
import { useOpenPage } from '../../hooks/useOpenPage';
import { useServices } from '../../hooks/useServices';
import { DISCLOSURES_BY_HEADING } from './disclosures';

export function PrivacyScreen() {
  const { legalUrls } = useServices().platform;
  const openPage = useOpenPage();

  return (
    <StackScreen title="What leaves this phone">
      <HeroCard>
        <AppText role="heading" variant="headline">
          Your walks stay with you
        </AppText>
        <AppText color="textSecondary">
          Fellmark never uploads your walks, photos, notes or plans. It has no advertising, analytics or
          tracking.
        </AppText>
      </HeroCard>
      {Object.entries(DISCLOSURES_BY_HEADING).map(([heading, disclosures]) => (
        <Section key={heading} title={heading}>
          <ListGroup>
            {disclosures.map(({ icon, title, detail }) => (
              <ListRow key={title} title={title} subtitle={detail} leading={<IconBadge icon={icon} />} />
            ))}
          </ListGroup>
        </Section>
      ))}
      <Button label="Read the privacy policy" variant="link" onPress={() => openPage(legalUrls.privacy)} />
    </StackScreen>
  );
}
