import { sumLineNets } from '../../features/positions/lineNet';
import { countItems, isGroup } from '../../features/positions/positionKinds';
import { formatCount, joinDetails } from '../../utils/text';

export const NO_SAMPLES_STATE = {
  illustration: 'documents',
  title: 'No sample projects yet',
  message:
    'Open an offer that you write often and choose “Save as sample” in its menu.',
};

export const describeSample = ({ positions }) => {
  const groupCount = positions.filter(isGroup).length;
  return joinDetails([
    formatCount(countItems(positions), 'line'),
    groupCount > 0 && formatCount(groupCount, 'group'),
  ]);
};

export const getSampleRowProps = (sample, { formatMoney }) => ({
  icon: 'bookmark',
  title: sample.name,
  subtitle: describeSample(sample),
  amount: formatMoney(sumLineNets(sample.positions)),
});
