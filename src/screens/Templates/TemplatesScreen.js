import { useNavigation } from '@react-navigation/native';
import { CardList, ListRow } from '../../components/cards';
import { Screen, Text, TopBar } from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { useFormat } from '../../context/FormatContext';
import { useCompany } from '../../features/company/companyHooks';
import { DOCUMENT_TYPES } from '../../features/documents/documentTypes';
import {
  useIsCollectionLoading,
  useSyncState,
} from '../../features/records/recordsHooks';
import { selectRecords } from '../../features/records/recordsSelectors';
import { useTypeDescriptions } from '../../features/templates/templatesHooks';
import {
  findTargetTemplate,
  getTargetLabel,
  listTargets,
} from '../../features/templates/templateTargets';
import {
  REPORT_TYPES,
  TEMPLATE_TYPES,
} from '../../features/templates/templateTypes';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { toLocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { VariantMenu } from './VariantMenu';

const OWN_LAYOUT_BADGE = { label: 'Your layout', tone: 'brand' };

const TemplateRow = ({ target, template }) => {
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormat();
  const syncState = useSyncState(template?.id);

  const getSubtitle = () => {
    if (!template) {
      return target.dunningLevel ? 'Same as Reminder' : 'Standard layout';
    }
    return template.version
      ? joinDetails([
          `Version ${template.version}`,
          formatRelativeDate(toLocalDate(template.updatedAt)),
        ])
      : 'Saved on this phone';
  };

  return (
    <ListRow
      dense
      chevron={!target.templateId}
      icon={
        target.dunningLevel || target.templateId
          ? 'subdirectory-arrow-right'
          : TEMPLATE_TYPES[target.docType].icon
      }
      title={getTargetLabel(target)}
      subtitle={getSubtitle()}
      badge={template && !target.templateId ? OWN_LAYOUT_BADGE : undefined}
      syncState={template && syncState}
      trailing={target.templateId && <VariantMenu target={target} />}
      onPress={() => navigation.navigate('TemplateDesigner', target)}
    />
  );
};

export const TemplatesScreen = () => {
  const { dunningLevels } = useCompany();
  const templates = useFocusedSelector(state =>
    selectRecords(state, 'template'),
  );
  const isLoading = useIsCollectionLoading('template');
  // Loading them here lets the designer open without a wait.
  useTypeDescriptions();

  const buildSection = (title, types) => ({
    title,
    items: Object.keys(types).flatMap(docType =>
      listTargets(docType, templates, dunningLevels),
    ),
  });

  return (
    <Screen
      scroll={false}
      topBar={<TopBar title="Templates" />}
      banner={<OfflineBanner />}
    >
      <CardList
        isLoading={isLoading}
        sections={
          isLoading
            ? []
            : [
                buildSection('Documents', DOCUMENT_TYPES),
                buildSection('Reports', REPORT_TYPES),
              ]
        }
        getKey={target => Object.values(target).join('/')}
        header={
          <>
            <Text color="textSecondary">
              Choose what your PDFs say and how they look. Final documents keep
              the layout they were issued with.
            </Text>
            {templates.map(({ id }) => (
              <RejectionNotice key={id} recordId={id} />
            ))}
          </>
        }
        renderItem={target => (
          <TemplateRow
            target={target}
            template={findTargetTemplate(target, templates, dunningLevels)}
          />
        )}
      />
    </Screen>
  );
};
