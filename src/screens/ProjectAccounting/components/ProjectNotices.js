import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { toDecimal } from '../../../utils/decimal';

/** Says what the margin leaves out. */
export const ProjectNotices = ({ report, siteId }) => {
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const uninvoicedTotal = toDecimal(report.quotedTotal).minus(
    report.invoicedTotal,
  );
  return (
    <>
      {uninvoicedTotal.gt(0) && (
        <Notice
          tone="info"
          message={`${formatMoney(uninvoicedTotal)} of the quote isn’t invoiced, so it isn’t in the margin.`}
        />
      )}
      {report.minutes > 0 && report.hourlyCostSource === 'none' && (
        <Notice
          tone="warning"
          message="The hours cost nothing here yet. In the catalog, give a labor item its cost per hour."
        />
      )}
      {report.isSiteShared && (
        <Notice
          tone="warning"
          message="This site has other orders. Hours and bills that name only the site are left out."
          actionLabel="Show the whole site"
          onAction={() => navigation.push('ProjectAccounting', { siteId })}
        />
      )}
    </>
  );
};
