import { useState } from 'react';
import { Screen } from '../../../components/common';
import { useRecord } from '../../../features/records/recordsHooks';
import { buildAttributeFields } from '../../../features/templates/templateFields';
import { useTemplatePreview } from '../../../features/templates/templatesHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { usePreviewDocument } from '../usePreviewDocument';
import { useTemplateEditing } from '../useTemplateEditing';
import { BlockList } from './BlockList';
import { DesignerBottomBar } from './DesignerBottomBar';
import { DesignerSheet } from './DesignerSheet';
import { DesignerTopBar } from './DesignerTopBar';
import { PreviewBanner } from './PreviewBanner';
import { PreviewPane } from './PreviewPane';

export const Designer = ({ title, target, typeDescriptions }) => {
  const editing = useTemplateEditing(target, typeDescriptions);
  const { editor } = editing;
  const previewSource = usePreviewDocument(target.docType);
  const previewState = useTemplatePreview(
    target,
    editor.design,
    previewSource.document?.id,
  );
  const contact = useRecord('contact', previewSource.document?.contactId);
  const fullPreview = useDisclosure();
  const [sheet, setSheet] = useState(null);
  useHardwareBack(fullPreview.visible, fullPreview.close);

  const fields = [
    ...editing.fields,
    ...buildAttributeFields(contact?.attributes),
  ];
  const isPreviewCurrent = !previewState.isOutdated && !previewState.error;

  const fixBlock = blockId => {
    editor.selectBlock(blockId);
    setSheet({ name: 'settings' });
  };

  return (
    <Screen
      scroll={false}
      topBar={
        <DesignerTopBar
          title={title}
          target={target}
          editing={editing}
          subtitle={
            isPreviewCurrent ? `Preview: ${previewSource.label}` : undefined
          }
        />
      }
      bottomBar={<DesignerBottomBar editor={editor} onOpenSheet={setSheet} />}
    >
      <PreviewPane
        editor={editor}
        previewState={previewState}
        previewSource={previewSource}
        isMaximized={fullPreview.visible}
        onToggleSize={
          fullPreview.visible ? fullPreview.close : fullPreview.open
        }
      />
      <PreviewBanner previewState={previewState} onFix={fixBlock} />
      {!fullPreview.visible && (
        <BlockList
          editor={editor}
          fields={fields}
          preview={isPreviewCurrent ? previewState.preview : undefined}
          onOpenSheet={setSheet}
        />
      )}
      {sheet && (
        <DesignerSheet
          sheet={sheet}
          editor={editor}
          docType={target.docType}
          fields={fields}
          preview={previewState.preview}
          onOpenSheet={setSheet}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
};
