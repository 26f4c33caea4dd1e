import { Screen, TopBar } from '../../components/common';
import { PreviewFallback } from '../../components/pages/PreviewFallback';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import { useTypeDescriptions } from '../../features/templates/templatesHooks';
import { getTargetLabel } from '../../features/templates/templateTargets';
import { Designer } from './components/Designer';

// With a suffix, a longer label wraps beside the actions of the top bar.
const MAX_SHORT_LABEL_LENGTH = 8;

/** The route's params are a TemplateTarget. */
export const TemplateDesignerScreen = ({ route }) => {
  const target = route.params;
  const { typeDescriptions, error, refetch } = useTypeDescriptions();
  const isLoading = useIsCollectionLoading('template');
  const label = getTargetLabel(target);
  const title =
    label.length > MAX_SHORT_LABEL_LENGTH ? label : `${label} layout`;

  return typeDescriptions && !isLoading ? (
    <Designer
      title={title}
      target={target}
      typeDescriptions={typeDescriptions}
    />
  ) : (
    <Screen scroll={false} topBar={<TopBar title={title} />}>
      <PreviewFallback error={error} onRetry={refetch} />
    </Screen>
  );
};
