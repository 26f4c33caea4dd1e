import { StyleSheet } from 'react-native';
import { BottomBar, Button, IconButton, Row } from '../../../components/common';
import { offsetLocation } from '../../../features/templates/blockTree';
import { hasSettings } from '../../../features/templates/blockTypes';

/** A new block goes after the selected one, or else at the end of the page. */
export const DesignerBottomBar = ({ editor, onOpenSheet }) => {
  const { design, selection } = editor;
  const location = selection
    ? offsetLocation(selection.location, 1)
    : { slotKey: 'blocks', index: design.blocks.length };

  return (
    <BottomBar>
      <Row gap="sm">
        <Button
          variant="outline"
          icon="add"
          title="Add block"
          style={styles.button}
          onPress={() => onOpenSheet({ name: 'blockTypes', location })}
        />
        {selection && hasSettings(selection.block) && (
          <Button
            icon="edit"
            title="Edit"
            style={styles.button}
            onPress={() => onOpenSheet({ name: 'settings' })}
          />
        )}
        {selection && (
          <IconButton
            icon="more-horiz"
            label="Move, duplicate or delete"
            onPress={() => onOpenSheet({ name: 'menu' })}
          />
        )}
      </Row>
    </BottomBar>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
