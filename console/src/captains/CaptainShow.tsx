import type { Papers } from '@eight-bells/contract/captains/profile';
import type { CaptainDetail } from '@eight-bells/contract/console/records';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { formatDollars } from '@eight-bells/contract/core/money';
import { formatDay } from '@eight-bells/contract/core/time';
import { formatPhone } from '@eight-bells/contract/input/contact';
import { Alert, Stack, Typography } from '@mui/material';
import { Link } from 'react-admin';
import { formatTimestamp, SERVICE_LABELS } from '../ui/format';
import { Columns, Page, Row } from '../ui/Page';
import { PrivatePhoto } from '../ui/PrivatePhoto';
import { RecordLoader } from '../ui/RecordLoader';
import { Details, Section } from '../ui/Section';
import { Thumbnail } from '../ui/Thumbnail';
import { ReviewActions, SuspensionAction } from './CaptainActions';
import { CaptainStatus } from './CaptainStatus';
import { Reminders } from './Reminders';

function PapersSections({
  captainId,
  papers,
  isRenewal,
}: {
  captainId: string;
  papers: Papers;
  isRenewal?: boolean;
}) {
  const photoProps = { route: consoleRoutes.readDocument, recordId: captainId };
  return (
    <Columns>
      <Section title={isRenewal ? 'Renewed license' : 'License'}>
        <PrivatePhoto {...photoProps} photoUrl={papers.licencePhotoUrl} label="Photo of the license" />
        <Details values={{ 'License number': papers.licenceNumber }} />
      </Section>
      <Section title={isRenewal ? 'Renewed insurance' : 'Insurance'}>
        <PrivatePhoto
          {...photoProps}
          photoUrl={papers.certificateUrl}
          label="Photo of the insurance certificate"
        />
        <Details
          values={{
            Insurer: papers.insurer,
            'Policy number': papers.policyNumber,
            'Last day': formatDay(papers.policyExpiry, 'long'),
          }}
        />
      </Section>
    </Columns>
  );
}

function BoatsSection({ boats }: Pick<CaptainDetail, 'boats'>) {
  return (
    <Section title="Boats">
      {boats.length === 0 && (
        <Typography color="textSecondary">This captain has not added a boat yet.</Typography>
      )}
      {boats.map((boat) => (
        <Stack key={boat.id} spacing={1.5} useFlexGap>
          <Typography variant="h3">{boat.name}</Typography>
          <Row>
            {boat.photos.map((url) => (
              <Thumbnail key={url} url={url} size={96} label={boat.name} />
            ))}
          </Row>
          <Details
            values={{
              'Departure point': `${boat.departureName}, ${boat.city}, ${boat.state}`,
              Guests: `Up to ${boat.capacity}`,
              Services: boat.serviceTypes.map((service) => SERVICE_LABELS[service]).join('\n'),
              Price: `From ${formatDollars(boat.startingPriceCents)}`,
              'In search': boat.listed ? 'Listed' : 'Hidden',
            }}
          />
        </Stack>
      ))}
    </Section>
  );
}

function AccountSection({ captain }: { captain: CaptainDetail }) {
  const filter = JSON.stringify({ view: 'all', q: captain.email ?? captain.name });
  return (
    <Section title="Account">
      <Details
        values={{
          Email: captain.email,
          Phone: captain.phone && formatPhone(captain.phone),
          'Papers sent': formatTimestamp(captain.submittedAt),
          'Bank details': captain.hasPayoutAccount ? 'Added' : 'Not added yet',
          Bookings: <Link to={`/bookings?filter=${encodeURIComponent(filter)}`}>See their bookings</Link>,
        }}
      />
    </Section>
  );
}

export function CaptainShow() {
  return (
    <RecordLoader<CaptainDetail> listLabel="Captains">
      {(captain) => (
        <Page
          title={captain.name}
          status={<CaptainStatus captain={captain} />}
          actions={
            <>
              <SuspensionAction captain={captain} />
              {captain.awaitsReview && <ReviewActions captain={captain} />}
            </>
          }
        >
          {captain.suspended && <Alert severity="error">Suspended: {captain.suspensionReason}</Alert>}
          {captain.rejectionReason && (
            <Alert severity="warning">The latest papers were rejected: {captain.rejectionReason}</Alert>
          )}
          {captain.renewal && <PapersSections isRenewal captainId={captain.id} papers={captain.renewal} />}
          <PapersSections captainId={captain.id} papers={captain} />
          <Columns>
            <Stack spacing={2}>
              <Section title="What to check">
                <Reminders boats={captain.boats} />
              </Section>
              <AccountSection captain={captain} />
            </Stack>
            <BoatsSection boats={captain.boats} />
          </Columns>
        </Page>
      )}
    </RecordLoader>
  );
}
