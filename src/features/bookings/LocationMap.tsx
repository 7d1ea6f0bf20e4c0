import { formatCoordinates } from '@eight-bells/contract/bookings/format';
import type { Position } from '@eight-bells/contract/core/wire';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n/t';
import { ActionButton } from '../../ui/ActionButton';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StatusPanel } from '../../ui/StatusPanel';
import { Words } from '../../ui/Words';
import { PlaceMap } from '../map/PlaceMap';
import { copyText } from './copyText';
import { FieldLabel } from './FieldLabel';
import { openInMaps } from './mapLinks';

interface LocationMapProps {
  position: Position;
  label: string;
  milesAcross: number;
  isChanged?: boolean;
}

/** The coordinates are always shown, because map tiles can also fail on a weak connection that counts as online. */
export function LocationMap({ position, label, milesAcross, isChanged }: LocationMapProps) {
  const isOnline = useIsOnline();
  const coordinates = formatCoordinates(position);
  return (
    <Stack>
      {isOnline ? (
        <PlaceMap position={position} label={label} milesAcross={milesAcross} />
      ) : (
        <StatusPanel tone="neutral" icon="cloud-off" body={t('bookings.meeting.mapOffline')} />
      )}
      <Row>
        <Stack accessible gap="none" grow>
          <FieldLabel label={t('bookings.meeting.coordinates')} isChanged={isChanged} />
          <Words selectable>{coordinates}</Words>
        </Stack>
        <IconButton
          icon="content-copy"
          label={t('bookings.meeting.copyCoordinates')}
          onPress={() => copyText(coordinates, t('bookings.meeting.coordinatesCopied'))}
        />
      </Row>
      <ActionButton
        kind="secondary"
        icon="map"
        label={t('bookings.meeting.openInMaps')}
        onPress={() => openInMaps(position, label)}
      />
    </Stack>
  );
}
