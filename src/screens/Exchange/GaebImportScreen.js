import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Notice, SectionHeader } from '../../components/common';
import { TenderNoticeRow } from '../../components/tenders/TenderNoticeRow';
import { fetchImportedOffer } from '../../features/tenders/tendersThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatCount } from '../../utils/text';
import { DirectImport } from './components/DirectImport';
import { ReportFrame } from './components/ReportFrame';

const TITLE = 'Import GAEB tender';

const renderNotice = notice => (
  <TenderNoticeRow key={notice.title} notice={notice} />
);

/** @param {{report: import('../../services/api/schema').TenderImportReport}} props */
const TenderReport = ({ report }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isOpening, setIsOpening] = useState(false);
  const tenderName = report.subject ? `“${report.subject}”` : 'The tender';

  const openOffer = useAsyncAction(async () => {
    setIsOpening(true);
    await dispatch(fetchImportedOffer(report.documentId)).finally(() =>
      setIsOpening(false),
    );
    navigation.replace('Document', { documentId: report.documentId });
  });

  return (
    <ReportFrame
      title={TITLE}
      hasImported
      message={`${tenderName} is now a draft offer with ${formatCount(report.itemCount, 'item')}.`}
      action={{ title: 'Open offer', loading: isOpening, onPress: openOffer }}
      items={report.notices}
      getKey={({ title }) => title}
      renderItem={renderNotice}
    >
      <Notice message="Choose the customer and enter your prices. Then pick “Share GAEB bid” from the offer’s menu." />
      {report.notices.length > 0 && <SectionHeader title="To check" />}
    </ReportFrame>
  );
};

export const GaebImportScreen = () => (
  <DirectImport
    title={TITLE}
    url="/imports/gaeb"
    intro={{
      title: 'Turn a tender into an offer',
      message:
        'Choose the client’s X83 file. Its groups, item numbers and quantities become a draft for you to price.',
    }}
    renderReport={report => <TenderReport report={report} />}
  />
);
