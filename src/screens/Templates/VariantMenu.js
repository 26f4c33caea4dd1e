import { useDispatch } from 'react-redux';
import { IconButton } from '../../components/common';
import { ActionMenu } from '../../components/modals';
import { useDialog } from '../../context/DialogContext';
import {
  deleteTargetTemplate,
  promoteVariant,
} from '../../features/templates/templatesThunks';
import { getTargetLabel } from '../../features/templates/templateTargets';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDisclosure } from '../../hooks/useDisclosure';

const DELETE_DIALOG = {
  title: 'Delete this layout?',
  message: 'It is removed for good.',
  confirmLabel: 'Delete',
  destructive: true,
};

/** The actions of an unassigned variant, such as a default that another device replaced. */
export const VariantMenu = ({ target }) => {
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const menu = useDisclosure();
  const title = getTargetLabel(target);

  const makeDefault = useAsyncAction(() => dispatch(promoteVariant(target)));
  const deleteVariant = useAsyncAction(async () => {
    if (await confirm(DELETE_DIALOG)) {
      await dispatch(deleteTargetTemplate(target));
    }
  });

  return (
    <>
      <IconButton
        icon="more-vert"
        label={`Actions for ${title}`}
        onPress={menu.open}
      />
      <ActionMenu
        visible={menu.visible}
        title={title}
        subtitle="Nothing prints with this layout at the moment"
        actions={[
          {
            icon: 'print',
            label: 'Print with this layout',
            onPress: makeDefault,
          },
          {
            icon: 'delete',
            label: 'Delete',
            destructive: true,
            onPress: deleteVariant,
          },
        ]}
        onClose={menu.close}
      />
    </>
  );
};
