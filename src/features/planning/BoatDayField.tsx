import { planningRoutes } from '@eight-bells/contract/planning/routes';
import type { FieldValues } from 'react-hook-form';
import { useRead } from '../../hooks/useRead';
import { t } from '../../i18n/t';
import { DayField } from '../../ui/DayField';
import { NotLoaded } from '../../ui/NotLoaded';
import type { FieldProps } from '../../ui/useField';
import { Words } from '../../ui/Words';
import { isDayAvailable } from './requestFormValues';

/** A date field that disables the days on which `boatId` cannot be requested. */
export function BoatDayField<Values extends FieldValues, Output>({
  boatId,
  ...field
}: FieldProps<Values, Output> & { boatId: string }) {
  const query = useRead(planningRoutes.boatDays, { params: { id: boatId } });
  const days = query.data;
  const legend = (
    <Words kind="detail" tone="soft">
      {t('planning.form.dateLegend')}
    </Words>
  );
  // Without `days` every date is selectable, and the server validates it on submit.
  return (
    <DayField
      {...field}
      min={days?.from}
      max={days?.to}
      isDisabled={days && ((date) => !isDayAvailable(days, date))}
      legend={days ? legend : <NotLoaded query={query} />}
    />
  );
}
