import { useController } from 'react-hook-form';
import { ListCard, ListRow } from '../../../components/cards';
import { Icon } from '../../../components/common';
import {
  isDatevChart,
  isDatevCurrency,
} from '../../../features/accounting/datevRules';
import { useCompany } from '../../../features/company/companyHooks';
import { CHART_TEMPLATE_OPTIONS } from '../../../features/company/companyOptions';

const ChartTemplateFields = () => {
  const { field } = useController({ name: 'chartTemplate' });
  const { currency, chartTemplate } = useCompany();
  const options =
    isDatevCurrency(currency) || isDatevChart(chartTemplate)
      ? CHART_TEMPLATE_OPTIONS
      : CHART_TEMPLATE_OPTIONS.filter(({ value }) => !isDatevChart(value));
  return (
    <ListCard>
      {options.map(({ value, label, subtitle }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === field.value}
          title={label}
          subtitle={subtitle}
          thumbnail={
            <Icon
              name={
                value === field.value
                  ? 'radio-button-checked'
                  : 'radio-button-unchecked'
              }
              color="brand"
            />
          }
          onPress={() => field.onChange(value)}
        />
      ))}
    </ListCard>
  );
};

export const accountsSection = {
  title: 'Chart of accounts',
  icon: 'menu-book',
  Fields: ChartTemplateFields,
  summarize: company =>
    CHART_TEMPLATE_OPTIONS.find(
      option => option.value === company.chartTemplate,
    ).label,
  toFormValues: ({ chartTemplate }) => ({ chartTemplate }),
};
