import type { CaptainDetail } from '@eight-bells/contract/console/records';
import { Stack, Typography } from '@mui/material';

const UNINSPECTED_GUEST_LIMIT = 6;

/** What the operator should check for a captain with these `boats`. */
function listReminders(boats: CaptainDetail['boats']) {
  const reminders = [
    {
      isApplicable: true,
      title: 'Every captain',
      text: 'The name and numbers match both photos, and neither paper has expired. A license endorsed only for inland waters covers neither the ocean nor the Great Lakes.',
    },
    {
      isApplicable: boats.some(({ capacity }) => capacity > UNINSPECTED_GUEST_LIMIT),
      title: 'More than six guests',
      text: 'The captain needs a Master’s license, and the boat a Coast Guard Certificate of Inspection for that many. Ask to see it. An uninspected boat may take 12 only if it is 100 gross tons or more.',
    },
    {
      isApplicable: boats.some(({ state }) => state === 'CA'),
      title: 'California',
      text: 'Offering to scatter ashes requires registration as a Cremated Remains Disposer, unless the captain is a licensed funeral director, crematory or cemetery. Check with the Cemetery and Funeral Bureau. Registration ends each September 30.',
    },
    {
      isApplicable: boats.some(({ state }) => state === 'WA'),
      title: 'Washington',
      text: 'Anyone who scatters ashes for others, even occasionally, needs a disposition permit. Check with the Department of Licensing.',
    },
  ];
  // Without a boat, the capacity and state are unknown.
  return reminders.filter(({ isApplicable }) => isApplicable || boats.length === 0);
}

export function Reminders({ boats }: Pick<CaptainDetail, 'boats'>) {
  return (
    <Stack spacing={2} sx={{ mb: 1 }}>
      {listReminders(boats).map(({ title, text }) => (
        <div key={title}>
          <Typography variant="h3">{title}</Typography>
          <Typography variant="body2">{text}</Typography>
        </div>
      ))}
    </Stack>
  );
}
