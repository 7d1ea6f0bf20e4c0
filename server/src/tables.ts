import type { AccountsTables } from './accounts/tables';
import type { BoatsTables } from './boats/tables';
import type { BookingsTables } from './bookings/tables';
import type { CalendarTables } from './calendar/tables';
import type { CaptainsTables } from './captains/tables';
import type { ChecklistTables } from './checklist/tables';
import type { ConsoleTables } from './console/tables';
import type { ConversationsTables } from './conversations/tables';
import type { CoreTables } from './core/tables';
import type { DisputesTables } from './disputes/tables';
import type { GuestsTables } from './guests/tables';
import type { GuidesTables } from './guides/tables';
import type { PaymentsTables } from './payments/tables';
import type { PayoutsTables } from './payouts/tables';
import type { PhotosTables } from './photos/tables';
import type { PlanningTables } from './planning/tables';
import type { SearchTables } from './search/tables';
import type { StoreTables } from './store/tables';

export interface Tables
  extends
    AccountsTables,
    BoatsTables,
    BookingsTables,
    CalendarTables,
    CaptainsTables,
    ChecklistTables,
    ConsoleTables,
    ConversationsTables,
    CoreTables,
    DisputesTables,
    GuestsTables,
    GuidesTables,
    PaymentsTables,
    PayoutsTables,
    PhotosTables,
    PlanningTables,
    SearchTables,
    StoreTables {}
