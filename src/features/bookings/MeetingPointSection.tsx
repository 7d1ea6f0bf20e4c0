import type { Booking } from '@eight-bells/contract/bookings/booking';
import { formatDockAndSlip } from '@eight-bells/contract/bookings/format';
import { t } from '../../i18n/t';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Gallery } from '../../ui/Gallery';
import { Glyph, type GlyphName } from '../../ui/Glyph';
import { NumberedSteps } from '../../ui/NumberedSteps';
import { Row } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { useKeptPhotoSource } from '../photos/useKeptPhotoSource';
import { usePhotoSource } from '../photos/usePhotoSource';
import { getDockPhotoFileName } from './dockPhotos';
import { FieldLabel } from './FieldLabel';
import { hasUnseenChange } from './hasUnseenChange';
import { LocationMap } from './LocationMap';

const MAP_MILES_ACROSS = 2;

/** In the order that an arriving guest needs them. */
const ARRIVAL_FIELDS = [
  { field: 'parking', icon: 'local-parking' },
  { field: 'gateCode', icon: 'dialpad' },
  { field: 'directions', icon: 'directions-walk' },
  { field: 'stepFreeRoute', icon: 'accessible' },
] as const;

/** One step per non-empty line, without any number or bullet that the captain typed. */
function splitSteps(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.replace(/^\s*(?:\d+[.)]|[-*•])\s+/, '').trim())
    .filter(Boolean);
}

interface ArrivalRowProps {
  icon: GlyphName;
  label: string;
  lines: string[];
  isChanged: boolean;
}

function ArrivalRow({ icon, label, lines, isChanged }: ArrivalRowProps) {
  return (
    <Row gap="md" align="flex-start">
      <Glyph name={icon} tone="accent" />
      <Stack gap={lines.length > 1 ? 'sm' : 'none'} grow>
        <FieldLabel label={label} isChanged={isChanged} />
        {lines.length > 1 ? (
          <NumberedSteps steps={lines} />
        ) : (
          <Words selectable>{lines[0] || t('bookings.meeting.removed')}</Words>
        )}
      </Stack>
    </Row>
  );
}

function DockPhoto({ url, isChanged }: { url: string; isChanged: boolean }) {
  const localSource = useKeptPhotoSource(getDockPhotoFileName(url));
  const remoteSource = usePhotoSource(url, 'full');
  const label = t('bookings.meeting.photo');
  return (
    <Stack gap="sm">
      <FieldLabel label={label} isChanged={isChanged} />
      <Gallery photos={[{ source: localSource ?? remoteSource, label }]} />
    </Stack>
  );
}

export function MeetingPointSection({ booking }: { booking: Booking }) {
  const { meeting } = booking;
  if (!meeting) return null;
  // A field that the captain has just emptied keeps its row, so that the removal is visible.
  const arrivalFields = ARRIVAL_FIELDS.filter(
    ({ field }) => meeting[field] || hasUnseenChange(booking, field),
  );
  return (
    <Stack>
      <SectionTitle title={t('bookings.meeting.title')} />
      <Card>
        <ArrivalRow
          icon="place"
          label={t('bookings.meeting.address')}
          lines={[`${meeting.address}\n${formatDockAndSlip(meeting)}`.trim()]}
          isChanged={hasUnseenChange(booking, 'address', 'dock', 'slip')}
        />
        <LocationMap
          position={meeting}
          label={meeting.address}
          milesAcross={MAP_MILES_ACROSS}
          isChanged={hasUnseenChange(booking, 'pin')}
        />
        {arrivalFields.length > 0 && <Divider />}
        {arrivalFields.map(({ field, icon }) => (
          <ArrivalRow
            key={field}
            icon={icon}
            label={t(`bookings.meeting.${field}`)}
            lines={field === 'directions' ? splitSteps(meeting.directions) : [meeting[field]]}
            isChanged={hasUnseenChange(booking, field)}
          />
        ))}
        {meeting.photoUrl && (
          <DockPhoto url={meeting.photoUrl} isChanged={hasUnseenChange(booking, 'photo')} />
        )}
      </Card>
    </Stack>
  );
}
