import { ListCard } from '../cards';
import { EmptyState, Icon, ListSkeleton } from '../common';
import { MeasurementRow } from './MeasurementRow';

/** Lists the measurements of `useMeasurementSelection`, newest first. Once one is selected, those in other units are disabled. */
export const MeasurementChecklist = ({ selection }) => {
  const { isLoading, measurements, selected, total, toggleMeasurement } =
    selection;
  if (isLoading) {
    return <ListSkeleton rowCount={3} />;
  }
  if (measurements.length === 0) {
    return (
      <EmptyState
        compact
        illustration="measure"
        title="No measurements here"
        message="Choose a site that has some, or calculate a new one."
      />
    );
  }
  return (
    <ListCard outlined>
      {[...measurements].reverse().map(measurement => {
        const isSelected = selected.includes(measurement);
        return (
          <MeasurementRow
            key={measurement.id}
            measurement={measurement}
            role="checkbox"
            aria-checked={isSelected}
            disabled={
              Boolean(total) && !isSelected && total.unit !== measurement.unit
            }
            accessory={
              <Icon
                name={isSelected ? 'check-box' : 'check-box-outline-blank'}
                color={isSelected ? 'brand' : 'textSecondary'}
              />
            }
            onPress={() => toggleMeasurement(measurement)}
          />
        );
      })}
    </ListCard>
  );
};
