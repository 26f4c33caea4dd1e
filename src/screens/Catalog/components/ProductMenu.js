import { IconButton } from '../../../components/common';
import { ActionMenu } from '../../../components/modals';
import { useDisclosure } from '../../../hooks/useDisclosure';

export const ProductMenu = ({ product, actions }) => {
  const menu = useDisclosure();
  return (
    <>
      <IconButton icon="more-vert" label="More actions" onPress={menu.open} />
      <ActionMenu
        visible={menu.visible}
        title={product.name}
        onClose={menu.close}
        actions={[
          {
            icon: 'content-copy',
            label: 'Duplicate',
            onPress: actions.duplicateProduct,
          },
          !product.archivedAt && {
            icon: 'archive',
            label: 'Archive',
            subtitle: 'Hide it from the catalog and the showroom',
            onPress: actions.archiveProduct,
          },
          {
            icon: 'delete',
            label: 'Delete',
            destructive: true,
            onPress: actions.deleteProduct,
          },
        ]}
      />
    </>
  );
};
