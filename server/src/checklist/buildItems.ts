import type { Booking } from '@eight-bells/contract/bookings/booking';
import type { ChecklistItem } from '@eight-bells/contract/checklist/checklist';
import { createItem } from '@eight-bells/contract/checklist/itemKey';
import { formatDay, shiftDay } from '@eight-bells/contract/core/time';
import type { Context } from '../core/context';
import { getGuideChecklistItems } from '../guides/readGuides';
import { mergeCaptainEntries, removeDuplicates } from './mergeItems';
import { EPA_REPORT_KEY, STANDARD_ITEMS, STANDARD_ITEMS_BY_KEY } from './standardItems';

const EPA_REPORT_DAYS = 30;

const EPA_FILER_NOTES = {
  captain: 'The captain is filing it.',
  family: 'The captain has noted that you are filing it.',
  undecided: 'Decide with the captain which of you will file it.',
};

function formatEpaDetail({ date, weather, tripRecord }: Booking): string {
  const filerNote = EPA_FILER_NOTES[tripRecord?.epaFiler ?? 'undecided'];
  if (weather?.status === 'postponed') return filerNote;
  return `For a trip into the ocean, it is due by ${formatDay(shiftDay(date, EPA_REPORT_DAYS), 'long')}. ${filerNote}`;
}

function buildStandardItems(booking: Booking): ChecklistItem[] {
  const { isOceanTrip, serviceType } = booking;
  const waters = isOceanTrip ? 'ocean' : 'inland';
  return STANDARD_ITEMS.filter(
    (item) => (item.serviceType ?? serviceType) === serviceType && (item.waters ?? waters) === waters,
  ).map((item) => {
    const detail = item.key === EPA_REPORT_KEY ? formatEpaDetail(booking) : item.detail;
    return createItem({ ...item, source: 'standard', detail });
  });
}

/** The unticked items from the state's guide, the service type and the captain's list, in that order. */
export async function buildDerivedItems(ctx: Context, booking: Booking): Promise<ChecklistItem[]> {
  const standardItems = buildStandardItems(booking);
  const guideItems = (await getGuideChecklistItems(ctx, booking.boat.state))
    .filter(({ serviceType }) => serviceType === null || serviceType === booking.serviceType)
    .map((item) => createItem({ ...item, source: 'guide' }));
  const stateItems = removeDuplicates([...standardItems, ...guideItems]).filter(
    ({ source }) => source === 'guide',
  );
  return mergeCaptainEntries([...stateItems, ...standardItems], booking.whatToBring);
}

/** The items for the guest page. Papers and the family's own items are excluded. */
export async function buildGuestItems(ctx: Context, booking: Booking): Promise<ChecklistItem[]> {
  const items = await buildDerivedItems(ctx, booking);
  return items.filter(
    ({ key, source }) => source === 'captain' || STANDARD_ITEMS_BY_KEY.get(key)?.isForGuests,
  );
}
