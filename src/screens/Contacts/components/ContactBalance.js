import { HeroFigure } from '../../../components/cards';
import { useFormat } from '../../../context/FormatContext';
import { sumDecimals } from '../../../utils/decimal';
import { formatCount, joinDetails } from '../../../utils/text';

export const ContactBalance = ({ openItems }) => {
  const { formatMoney } = useFormat();
  const balance = sumDecimals(openItems.map(document => document.balance));
  return (
    <HeroFigure
      label={joinDetails([
        'Owes you',
        formatCount(openItems.length, 'open item'),
      ])}
      value={formatMoney(balance)}
    />
  );
};
